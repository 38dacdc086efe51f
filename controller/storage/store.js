import { randomBytes } from 'node:crypto'
import jsonPatch from 'fast-json-patch'
import { decodeRecord, decodeState, decodeVersion1State, encodeRecord } from './formats.js'
import { runFile } from './runLog.js'
import { createWriter, STATE_FILE } from './writer.js'

const KEY_FILE = 'key.json'
const VERSION_1_STATE_FILE = 'state.json'

const KEY_LOST =
  'The key that holds this ID on the server was damaged, so a new one is made. The server will refuse it until the ID is released.'

/** Everything that a controller keeps in its `folder`: its key, its state, and the records of its log. */
export function openStore(folder, log) {
  const writer = createWriter(folder, log)
  const { unsavedFiles } = writer
  const names = new Set(folder.names())

  function write(name, data) {
    names.add(name)
    unsavedFiles.set(name, encodeRecord(data))
  }

  function erase(name) {
    names.delete(name)
    unsavedFiles.set(name, null)
  }

  function decode(name, text) {
    const data = decodeRecord(text)
    if (data === undefined) log(`The saved ${name} is damaged, and what it held is lost.`)
    return data
  }

  function loadVersion1State() {
    const loaded = decodeVersion1State(folder.readAtStart(VERSION_1_STATE_FILE))
    for (const run of loaded.earlierRuns) write(runFile(run), run)
    writer.afterSuccess(() => erase(VERSION_1_STATE_FILE))
    return loaded
  }

  function loadState() {
    // An upgrade that was cut short leaves both files.
    const older = names.has(VERSION_1_STATE_FILE) ? loadVersion1State() : { state: {} }
    const { state, lost } = names.has(STATE_FILE) ? decodeState(folder.readAtStart(STATE_FILE)) : older
    return { ...state, lost: state.lost === 'all' ? 'all' : (lost ?? state.lost) }
  }

  const loaded = loadState()
  // The key is in its own file and in the state, so that either can restore the other.
  const keyInFile = names.has(KEY_FILE) ? decodeRecord(folder.readAtStart(KEY_FILE)) : undefined
  const key = keyInFile ?? loaded.key ?? randomBytes(32).toString('hex')
  let keyIsSaved = [keyInFile, loaded.key].includes(key)
  if (!keyIsSaved && names.has(KEY_FILE)) log(KEY_LOST)
  if (!keyInFile) write(KEY_FILE, key)
  writer.afterSuccess(() => (keyIsSaved = true))

  let currentState = () => loaded

  return {
    write,
    erase,
    names: () => [...names],
    afterSave: writer.afterSave,
    problem: writer.problem,
    close: writer.close,

    /** Gives the key once it is on the disk, since an ID claimed with a key that is then lost stays taken. */
    withKey: use => (keyIsSaved ? use(key) : writer.afterSuccess(() => use(key))),

    /** A copy of the state. Its `lost` is 'all' or 'latest' after damage. */
    state: () => jsonPatch.deepClone(currentState()),

    /** Saves the state, along with the records that have been written or erased. */
    save(getState) {
      currentState = getState
      writer.save(() => ({ ...getState(), key }))
    },

    // Both give undefined for a damaged record.
    readAtStart: name => decode(name, unsavedFiles.get(name) ?? folder.readAtStart(name)),
    read(name, done) {
      if (unsavedFiles.get(name)) done(decode(name, unsavedFiles.get(name)))
      else folder.read(name, text => done(decode(name, text)))
    },
  }
}
