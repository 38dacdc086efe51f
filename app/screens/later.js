// One module, because code that two lazy imports share is loaded before the first screen.
export { default as SetpointSheet } from '../components/dashboard/SetpointSheet'
export { default as AddController } from './AddController'
export { default as Calibration } from './Calibration'
export { default as Data } from './Data'
export { default as Manual } from './Manual'
export { default as Settings } from './Settings'
export { default as StartRun } from './StartRun'
