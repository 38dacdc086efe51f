import { Command, InvalidArgumentError } from 'commander'
import { controllerId } from '../protocol/messages.js'
import { releaseId } from '../server/release.js'
import { SetupError } from '../server/setupError.js'
import { serverSettings } from './serverSettings.js'

function parseId(text) {
  const { data, error } = controllerId.safeParse(text.replace(/[\s:-]/g, ''))
  if (error) throw new InvalidArgumentError(`${error.issues[0].message}.`)
  return data
}

export default new Command('release')
  .description("free a controller's ID: its phones are unpaired, and the next controller to use it claims it")
  .argument('<id>', 'the controller ID', parseId)
  .addHelpText('after', "\nGive it the server's DATA_DIR or REDIS_URL. The server may keep running.")
  .action(async id => {
    const settings = serverSettings()
    if (!(await releaseId(id, settings))) {
      throw new SetupError(`There is no record of ${id} in ${settings.redisUrl ? 'Redis' : settings.dataDir}.`)
    }
    console.log(`Released ${id}.`)
  })
