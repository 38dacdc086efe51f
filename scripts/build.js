import { fail } from './run.js'
import { exportWeb } from './webExport.js'

exportWeb().catch(fail)
