export { readOrCreateFile as keptFile } from './privateFile.js'
