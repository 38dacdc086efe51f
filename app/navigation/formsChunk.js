// All that needs the form libraries. It is one module because whatever two lazy imports share joins the first download.
export { default as AddController } from '../screens/AddController'
export { default as EditProgram } from '../screens/EditProgram'
export { default as Settings } from '../screens/Settings'
export { default as StartRun } from '../screens/StartRun'
