export { release as default } from './operator.js'
