import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createStores } from './stores.js'
import { memoryStorage } from './testing/memoryStorage.js'

const ID = 'A1B2C3D4E5F6'

// As format 1 wrote them. Every later release must open these.
const FORMAT_1 = {
  [`controller/${ID}`]: `{"version":1,"value":{"id":"${ID}","name":"Shed","server":"wss://still.example/ws","pairedAt":1}}`,
  [`settings/${ID}`]:
    '{"version":1,"value":{"rateUnit":"l_h","heaterPowerW":2000,"headsValve":"A","bodyValve":"B","offsets":{"boiler":1.5,"column":0,"takeoff":0,"vent":0,"mash":0},"boilerMaxC":103,"ventMaxC":65,"updatedAt":2}}',
  [`sighting/${ID}`]: '{"version":1,"value":{"lastSeenAt":3,"mode":"manual","state":"manual","hushed":null}}',
  [`habits/${ID}`]: '{"version":1,"value":{"distillation":{"endBoilerC":97,"powerPct":80},"recentRates":[75]}}',
  'stop/s1': `{"version":1,"value":{"controllerId":"${ID}","frame":{"op":"cmd","id":"s1","name":"emergency_stop","args":{},"priority":"top"},"sentAt":4}}`,
  'prefs/app': '{"version":1,"value":{"keepScreenOn":false,"graphWindow":"all"}}',
}

async function open(records) {
  const storage = memoryStorage(new Map(Object.entries(records)))
  const problems = []
  const { load, loadAll, ...stores } = createStores({ storage, onProblem: problem => problems.push(problem) })
  await loadAll()
  return { storage, problems, stores }
}

test('format 1 opens whole', async () => {
  const { stores, problems } = await open(FORMAT_1)
  const opened = Object.values(stores).flatMap(store => store.all())
  assert.deepEqual(
    opened,
    Object.values(FORMAT_1).map(text => JSON.parse(text).value),
  )
  assert.deepEqual(problems, [])
})

test('a damaged or newer record is reported and left on disk, and the rest open', async () => {
  const odd = { [`habits/${ID}`]: '{"version":1,"value":{"recentRates":7}}', 'prefs/app': '{"version":2}' }
  const { stores, storage, problems } = await open({ ...FORMAT_1, ...odd })
  assert.match(problems.join('\n'), /habits record is damaged.*\n.*prefs record needs a newer version/)
  assert.equal(stores.controllers.get(ID).name, 'Shed')
  assert.equal(storage.records.size, 6)
})

test('on a full disk a change is reported, and still holds while the app is open', async () => {
  const { stores, storage, problems } = await open(FORMAT_1)
  storage.full = true
  assert.equal(await stores.controllers.update(ID, { name: 'Barn' }), false)
  assert.equal(stores.controllers.get(ID).name, 'Barn')
  assert.match(problems[0], /storage is full/)
})
