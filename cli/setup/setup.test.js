import assert from 'node:assert/strict'
import fs from 'node:fs'
import path from 'node:path'
import { describe, test } from 'node:test'
import { fileURLToPath } from 'node:url'
import { stripVTControlCharacters } from 'node:util'
import { HARDWARE, wiredSysTree } from '../../controller/drivers/pi/testing/sysTree.js'
import { eventually } from '../../server/testing/client.js'
import { cli, launch, newFolder } from '../../server/testing/processes.js'
import { CODE, ID } from '../../server/testing/samples.js'
import { CONFIG_FILE, formatConfig, readConfig } from './config.js'
import { createWarmthDetector } from './probes.js'
import { updateBootConfig } from './systemFiles.js'

const COMMAND = fileURLToPath(new URL('../main.js', import.meta.url))
const BOOT_CONFIG = 'boot/firmware/config.txt'
const [ENTER, DOWN, CTRL_U] = ['\r', '\x1b[B', '\x15']

function barePi() {
  const root = newFolder()
  for (const folder of ['boot/firmware', 'etc']) fs.mkdirSync(path.join(root, folder), { recursive: true })
  fs.writeFileSync(path.join(root, BOOT_CONFIG), 'dtparam=audio=on\n')
  return root
}

/** A Pi that has restarted with its probes named, and only a heater. */
function configuredPi() {
  const root = barePi()
  const hardware = { ...HARDWARE, outputs: { heater: HARDWARE.outputs.heater }, leak: undefined }
  const config = { server: 'http://127.0.0.1:8080', id: ID, code: CODE, hardware }
  fs.writeFileSync(path.join(root, CONFIG_FILE), formatConfig(config))
  fs.writeFileSync(path.join(root, BOOT_CONFIG), updateBootConfig('', hardware))
  wiredSysTree(root)
  return root
}

/** Set-up in a real terminal, which `script` provides. */
function startSetup(t, root) {
  const command = `stty cols 200 rows 50; exec "${process.execPath}" "${COMMAND}" setup --root "${root}"`
  const run = launch(t, 'script', ['--quiet', '--return', '--command', command, '/dev/null'], { SHELL: '/bin/sh' })
  const screen = () => stripVTControlCharacters(run.output)
  let readUpTo = 0

  async function see(text) {
    await eventually(() => assert.ok(screen().includes(text, readUpTo), `No "${text}" in:\n${screen()}`) ?? true)
    readUpTo = screen().indexOf(text, readUpTo) + text.length
  }

  async function answer(question, keys = ENTER) {
    await see(question)
    run.child.stdin.write(keys)
  }

  return { exited: run.exited, screen, see, answer }
}

describe('in a terminal', { concurrency: true, skip: process.platform !== 'linux' }, () => {
  test('a bare Pi is wired, restarted, has its probes named and outputs tried, and prints its link', async t => {
    const root = barePi()
    const first = startSetup(t, root)
    await first.answer('What is connected')
    await first.answer("Which pin is the probes' data wire on?")
    for (const part of ["the heater's relay", 'valve A', 'valve B', 'the cooling water valve']) {
      await first.answer(`Which level switches ${part} on?`)
      await first.answer(`Which pin is ${part} on?`)
    }
    for (const question of ['when wet?', 'Which pin is the leak', 'Where is the server?', 'Write them?']) {
      await first.answer(question)
    }
    await first.see('sudo reboot')
    assert.equal(await first.exited, 0)
    assert.match(fs.readFileSync(path.join(root, BOOT_CONFIG), 'utf8'), /^dtparam=audio=on\n.*gpio=17,label=heater/s)

    fs.rmSync(path.join(root, 'run'), { recursive: true })
    const sys = wiredSysTree(root)
    const second = startSetup(t, root)
    await second.answer('Is it still wired like this?')
    await second.answer('Where do the probes go?', `${DOWN}${DOWN} ${DOWN} ${ENTER}`)
    for (const name of ['boiler', 'column']) {
      await second.see(`Warm the ${name} probe`)
      let celsius = 20
      const hand = setInterval(() => sys.setProbe(HARDWARE.probes[name], (celsius += 0.5)), 300)
      await second.see(`probe: ${HARDWARE.probes[name]}`).finally(() => clearInterval(hand))
    }
    await second.answer('Where is the server?')
    await second.answer('Write them?')
    await second.answer('The element must be under water')
    await second.answer('Switch valve A on')
    await eventually(() => sys.read('class/leds/valveA/pattern').startsWith('1 '))
    await second.answer('Did it switch on')
    assert.equal(sys.read('class/leds/valveA/pattern'), '0 1 0 0\n')
    await second.answer('Switch valve B on', 'n')
    await second.answer('Switch the cooling water valve on', 'n')
    await second.answer('Try the leak sensor?')
    await second.see('wet cloth')
    sys.setInput(HARDWARE.leak.gpio, 0)
    await second.see('Dry it')
    sys.setInput(HARDWARE.leak.gpio, 1)
    await second.see('systemctl enable distillation-controller-server distillation-controller-still')
    assert.equal(await second.exited, 0)

    const { id, code, hardware } = readConfig(path.join(root, CONFIG_FILE))
    assert.deepEqual(hardware, HARDWARE)
    await second.see(`:8080/add#id=${id}&code=${code}`)
    assert.equal(fs.statSync(path.join(root, CONFIG_FILE)).mode & 0o007, 0)
  })

  test('nothing is written unless the user agrees', async t => {
    const root = configuredPi()
    const before = fs.readdirSync(root, { recursive: true })
    const setup = startSetup(t, root)
    for (const question of ['still wired', 'Keep these names?', 'Where is the server?']) await setup.answer(question)
    await setup.answer('Write them?', 'n')
    assert.equal(await setup.exited, 1)
    assert.deepEqual(fs.readdirSync(root, { recursive: true }), before)
  })

  test('joining a hosted server keeps the ID, insists on TLS, and says how to allow the controller', async t => {
    const setup = startSetup(t, configuredPi())
    for (const question of ['still wired', 'Keep these names?']) await setup.answer(question)
    await setup.answer('Where is the server?', DOWN + ENTER)
    await setup.answer('What is its address?', `http://still.example.com${ENTER}`)
    await setup.answer('must be reached by https', `${CTRL_U} Still.Example.com${ENTER}`)
    for (const question of ['Write them?', 'The element must be under water']) await setup.answer(question)
    await setup.see(`distillation-controller allow ${ID}`)
    await setup.see(`https://still.example.com/add#id=${ID}&code=${CODE}`)
    assert.doesNotMatch(setup.screen(), /distillation-controller-server/)
  })

  test('an output that fails its test keeps the controller from starting', async t => {
    const setup = startSetup(t, configuredPi())
    for (const question of ['still wired', 'Keep these', 'Where is the', 'Write them?']) await setup.answer(question)
    await setup.answer('The element must be under water', 'y')
    await setup.answer('Did it switch on', 'n')
    await setup.see("the heater's relay (GPIO17, header pin 11)")
    assert.equal(await setup.exited, 1)
    assert.doesNotMatch(setup.screen(), /systemctl enable/)
  })
})

test('it says why it cannot begin: no Pi, a mistake in the file, or no terminal', async t => {
  const mistaken = configuredPi()
  fs.appendFileSync(path.join(mistaken, CONFIG_FILE), 'pump = 5\n')
  const cases = [
    [newFolder(), /is for Raspberry Pi OS/],
    [mistaken, /distillation-controller.conf, line \d+: There is no setting "pump"/],
    [configuredPi(), /needs a terminal/],
  ]
  for (const [root, message] of cases) {
    const run = cli(t, ['setup', '--root', root])
    assert.equal(await run.exited, 1)
    assert.match(run.output, message)
  }
})

test('a probe is named only when it alone has warmed', () => {
  const findWarmed = createWarmthDetector(['a', 'b', 'c'])
  assert.equal(findWarmed({}), null)
  assert.equal(findWarmed({ a: 30, b: 20, c: 20 }), null, 'one that was warm already')
  assert.equal(findWarmed({ a: 25, b: 23, c: 22.5 }), null, 'two in one hand')
  assert.equal(findWarmed({ a: 25, b: 23 }), null, 'and one of those missed a reading')
  assert.equal(findWarmed({ a: 27, b: 20, c: 20, named: 35 }), 'a')
})
