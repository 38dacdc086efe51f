import { installPackages } from './install.js'
import { fail } from './run.js'
import { exportWeb } from './webExport.js'

installPackages().then(exportWeb).catch(fail)
