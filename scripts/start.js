import { installPackages } from './install.js'
import { fail } from './run.js'
import { exportWeb } from './webExport.js'

// The command runs in this same process, so it gets the arguments, the terminal and every signal directly.
installPackages()
  .then(exportWeb)
  .then(() => import('../cli/main.js'))
  .catch(fail)
