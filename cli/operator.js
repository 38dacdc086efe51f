import { Command, InvalidArgumentError } from 'commander'
import { controllerId } from '../protocol/messages.js'
import { allowId, releaseId } from '../server/operator.js'
import { SetupError } from '../server/setupError.js'
import { serverSettings } from './serverSettings.js'

function parseId(text) {
  const { data, error } = controllerId.safeParse(text.replace(/[\s:-]/g, ''))
  if (error) throw new InvalidArgumentError(`${error.issues[0].message}.`)
  return data
}

const commandOnId = name =>
  new Command(name)
    .argument('<id>', 'the controller ID', parseId)
    .addHelpText('after', "\nGive it the server's DATA_DIR or REDIS_URL. The server may keep running.")

const storeName = ({ redisUrl, dataDir }) => (redisUrl ? 'Redis' : dataDir)

export const allow = commandOnId('allow')
  .description('let a new controller join the server from outside the home network')
  .action(async id => {
    const settings = serverSettings()
    if (await allowId(id, settings)) console.log(`Allowed ${id} in ${storeName(settings)}. It joins at its next try.`)
    else console.log(`${id} is known already, so its controller may join from anywhere.`)
  })

export const release = commandOnId('release')
  .description("free a controller's ID: its phones are unpaired, and it counts as new again")
  .action(async id => {
    const settings = serverSettings()
    if (!(await releaseId(id, settings))) throw new SetupError(`There is no record of ${id} in ${storeName(settings)}.`)
    console.log(`Released ${id}. To let a controller claim it from outside the home network, allow it next.`)
  })
