import { fail, node, ROOT } from './run.js'

// npm also runs `prepare` after installing a checkout's own packages, when there is nothing to pack.
const packing = process.env.npm_config_local_prefix !== ROOT || ['pack', 'publish'].includes(process.env.npm_command)

if (packing) node(['scripts/build.js'], { env: { WEB_DIR: '', FAST: '' } }).catch(fail)
