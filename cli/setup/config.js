import fs from 'node:fs'
import { checked } from '../../controller/checked.js'
import { OUTPUTS, SENSORS } from '../../protocol/equipment.js'
import { controllerId, pairingCode } from '../../protocol/messages.js'
import { readServerAddress } from '../../protocol/serverAddress.js'
import { SetupError } from '../../server/setupError.js'
import { BAROMETER_ADDRESSES, BAROMETER_GPIOS, GPIOS, isOnAtBoot } from './pins.js'

export const CONFIG_FILE = '/etc/distillation-controller.conf'

const VERSION = '1'
const REQUIRED = ['version', 'server', 'id', 'code', 'oneWire']

const TEMPLATE = `# Distillation Controller. Leave a value empty if that part is not fitted.
# After an edit, run "sudo distillation-controller setup": it checks this file and applies it.
version =

# A server at 127.0.0.1 is run on this Pi. A new code unpairs every phone.
server =
id =
code =

# The pin that all probes share, and each probe's serial number.
oneWire =
${SENSORS.map(name => `${name} =`).join('\n')}

# Each output's GPIO number (not its place on the header), and the level that switches it on: high or low.
${OUTPUTS.map(name => `${name} =`).join('\n')}

# The leak sensor's pin, and its level when wet.
leak =

# A BMP280's address: ${BAROMETER_ADDRESSES.join(' or ')}.
barometer =
`

function refuse(problem) {
  throw new Error(problem)
}

/** The server's web address, from an address as a person gives it. */
export function parseServer(text) {
  const { url, problem } = readServerAddress(text)
  return problem ? refuse(problem) : new URL(url.replace(/^ws/, 'http')).origin
}

function parseGpio(text) {
  const gpio = Number(/^(?:gpio|bcm)?\s*(\d+)$/.exec(text)?.[1])
  return GPIOS.includes(gpio) ? gpio : refuse(`"${text}" is not a pin from GPIO${GPIOS[0]} to GPIO${GPIOS.at(-1)}`)
}

function parsePin(text) {
  const [, gpio, level] = /^(.*?)[\s,]*(high|low)?$/.exec(text)
  return { gpio: parseGpio(gpio), activeLow: level === 'low' }
}

function parseHeaterPin(text) {
  const pin = parsePin(text)
  if (!isOnAtBoot(pin)) return pin
  return refuse('That pin would heat while the Pi starts. Use GPIO9 to GPIO27 for high, or GPIO2 to GPIO8 for low')
}

const parseSerial = text =>
  /^28-[0-9a-f]{12}$/.test(text) ? text : refuse(`"${text}" is not a probe's serial number, such as 28-0316a2795cff`)

/** Each takes the value in lower case. */
const PARSERS = {
  version: text => (text === VERSION ? text : refuse(`This release reads only version ${VERSION}`)),
  server: parseServer,
  id: text => checked(controllerId, text.replace(/[\s:-]/g, '')),
  code: text => checked(pairingCode, text.replace(/[\s-]/g, '')),
  oneWire: text => ({ gpio: parseGpio(text) }),
  ...Object.fromEntries(SENSORS.map(name => [name, parseSerial])),
  ...Object.fromEntries(OUTPUTS.map(name => [name, parsePin])),
  heater: parseHeaterPin,
  leak: text => (/(high|low)$/.test(text) ? parsePin(text) : refuse('Give its level when wet too, as in "GPIO25 low"')),
  barometer: text =>
    BAROMETER_ADDRESSES.includes(text) ? text : refuse(`Its address is ${BAROMETER_ADDRESSES.join(' or ')}`),
}
const NAMES = Object.keys(PARSERS)

const linesOf = text => text.split(/\r\n?|\n/)

/** `name` is the setting that the line is about, however its name was typed. */
function splitLine(line) {
  const [, content, comment] = /^([^#]*)(.*)$/s.exec(line)
  const [, typedName, value] = /^([\w\s-]+?)\s*[=:]\s*(.*)$/.exec(content.trim()) ?? []
  const plainName = typedName?.replace(/[\s_-]/g, '').toLowerCase()
  const name = NAMES.find(known => known.toLowerCase() === plainName)
  return { isBlank: content.trim() === '', typedName, name, value, comment }
}

/** The settings that have a value, as `{name, value, line}`. */
function readSettings(text, report) {
  const settings = []
  for (const [index, content] of linesOf(text).entries()) {
    const line = index + 1
    const { isBlank, typedName, name, value } = splitLine(content)
    if (isBlank) continue
    try {
      if (!typedName) refuse('A line looks like "name = value", or starts with #')
      if (!name) refuse(`There is no setting "${typedName}". The settings are ${NAMES.join(', ')}`)
      const unquoted = value.replace(/^["'“](.*)["'”]$/, '$1').trim()
      if (unquoted !== '') settings.push({ name, value: PARSERS[name](unquoted.toLowerCase()), line })
    } catch (error) {
      report(line, error.message)
    }
  }
  return settings
}

/** The pins or the probe that a setting takes for itself. */
function claimsOf({ name, value }) {
  if (name === 'barometer') return BAROMETER_GPIOS.map(gpio => `GPIO${gpio}`)
  if (SENSORS.includes(name)) return [value]
  return value.gpio ? [`GPIO${value.gpio}`] : []
}

function reportClashes(settings, report) {
  for (const [index, setting] of settings.entries()) {
    for (const earlier of settings.slice(0, index)) {
      const shared = claimsOf(setting).find(claim => claimsOf(earlier).includes(claim))
      if (earlier.name === setting.name) report(setting.line, `${setting.name} is already set on line ${earlier.line}`)
      else if (shared) report(setting.line, `${shared} is already used by ${earlier.name} on line ${earlier.line}`)
    }
  }
}

/** `{server, id, code, hardware}` from the file's text. Throws with every mistake, each named by its line. */
export function parseConfig(text, file) {
  const mistakes = []
  const report = (line, problem) => mistakes.push(`${file}, line ${line}: ${problem}.`)
  const settings = readSettings(text, report)
  reportClashes(settings, report)
  if (mistakes.length > 0) throw new SetupError(mistakes.join('\n'))

  const values = Object.fromEntries(settings.map(({ name, value }) => [name, value]))
  const missing = REQUIRED.filter(name => !values[name])
  if (missing.length > 0) throw new SetupError(`${file} needs a value for: ${missing.join(', ')}.`)

  const pick = names => Object.fromEntries(names.filter(name => values[name]).map(name => [name, values[name]]))
  const { server, id, code, oneWire, leak, barometer } = values
  return { server, id, code, hardware: { oneWire, probes: pick(SENSORS), outputs: pick(OUTPUTS), leak, barometer } }
}

/** The configuration for running the controller, which needs at least one probe. */
export function readConfig(file) {
  let text
  try {
    text = fs.readFileSync(file, 'utf8')
  } catch (error) {
    if (error.code !== 'ENOENT') throw new SetupError(`Cannot read the controller's file (${error.message}).`)
    throw new SetupError(
      `There is no ${file}. On a Raspberry Pi, make it with "sudo distillation-controller setup". ` +
        'For other hardware, give --driver, --server, --id and --code.',
    )
  }
  const config = parseConfig(text, file)
  if (Object.keys(config.hardware.probes).length > 0) return config
  throw new SetupError(`${file} names no probe. Connect one, and run "sudo distillation-controller setup".`)
}

const formatPin = ({ gpio, activeLow }) => `GPIO${gpio} ${activeLow ? 'low' : 'high'}`

/** The file's text for a configuration. The comments and the order of an earlier text are kept. */
export function formatConfig({ server, id, code, hardware }, earlierText = TEMPLATE) {
  const { oneWire, probes, outputs, leak, barometer } = hardware
  const values = { version: VERSION, server, id, code, oneWire: `GPIO${oneWire.gpio}`, ...probes, barometer }
  for (const [name, pin] of Object.entries({ ...outputs, leak })) values[name] = pin && formatPin(pin)
  const unwritten = new Set(NAMES.filter(name => values[name]))

  const lines = linesOf(earlierText.trimEnd()).map(line => {
    const { name, comment } = splitLine(line)
    if (!name) return line
    const value = unwritten.delete(name) ? values[name] : ''
    return [name, '=', value, comment].filter(Boolean).join(' ')
  })
  for (const name of unwritten) lines.push(`${name} = ${values[name]}`)
  return `${lines.join('\n')}\n`
}
