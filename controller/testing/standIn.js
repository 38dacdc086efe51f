import assert from 'node:assert/strict'
import { EventEmitter } from 'node:events'
import FakeTimers from '@sinonjs/fake-timers'
import { toPhone } from '../../protocol/messages.js'
import { DEFAULT_PROGRAMS } from '../../protocol/programs.js'
import { createStandIn } from '../standIn.js'
import { folderInMemory } from '../storage/folder.js'

export const ID = 'A1B2C3D4E5F6'
export const CODE = '123456'

export function assertNear(actual, expected, tolerance) {
  assert.ok(Math.abs(actual - expected) <= tolerance, `${actual} is not within ${tolerance} of ${expected}`)
}

export const installFakeClock = () =>
  FakeTimers.install({ toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'Date', 'performance'] })

export function fakeSocket(sent) {
  const socket = Object.assign(new EventEmitter(), {
    answersPings: true,
    terminated: false,
    send: text => sent.push(JSON.parse(text)),
    ping: () => socket.answersPings && socket.emit('pong'),
    terminate: () => (socket.terminated = true),
    hear: message => socket.emit('message', JSON.stringify(message)),
  })
  return socket
}

/**
 * A joined stand-in under fake timers, with the test as its server. Its clock moves by `fastForward`, or with real
 * time by `clock.tick`. Whatever it sent must reach a phone unchanged by the protocol's schemas.
 * `storage` is a Map of its files' text, by name.
 */
export function openStandIn(t, { storage, ...options } = {}) {
  const clock = installFakeClock()
  const sent = []
  const logged = []
  const sockets = []
  const openSocket = () => sockets[sockets.push(fakeSocket(sent)) - 1]
  const created = createStandIn({
    id: ID,
    code: CODE,
    openSocket,
    folder: folderInMemory(storage),
    log: text => logged.push(text),
    ...options,
  })
  let commandCount = 0

  t.after(() => {
    created.close()
    clock.uninstall()
    for (const message of sent) if (message.op !== 'hello') assert.deepEqual(toPhone.parse(message), message)
  })

  const standIn = {
    ...created,
    clock,
    sent,
    logged,
    sockets,
    sentOf: op => sent.filter(message => message.op === op),
    details: type => sent.filter(message => message.type === type).map(({ detail }) => detail),
    trueC: sensor => created.still.temperatures()[sensor],

    join() {
      sockets.at(-1).emit('open')
      sockets.at(-1).hear({ op: 'welcome' })
    },

    /** Returns 'ack', the reason of a nack, or undefined for no answer. */
    ask(name, args = {}, envelope = {}) {
      const from = sent.length
      sockets.at(-1).hear({ op: 'cmd', id: `command-${++commandCount}`, name, args, ...envelope })
      const answer = sent.slice(from).find(({ op }) => op === 'ack' || op === 'nack')
      return answer?.reason ?? answer?.op
    },

    do: (name, args, envelope) => assert.equal(standIn.ask(name, args, envelope), 'ack', name),

    start(mode, changes, runId = `run-${commandCount}`) {
      standIn.do('start_run', { runId, mode, program: { ...DEFAULT_PROGRAMS[mode], ...changes } })
    },

    /** Runs until the state has this name, or the status passes this check, and returns the seconds that it took. */
    until(goal, eachSecond = () => {}) {
      const isMet = typeof goal === 'string' ? ({ state }) => state === goal : goal
      let seconds = 0
      for (let status = created.status(); !isMet(status); status = created.status()) {
        assert.equal(status.alarm, null, `An alarm came before ${goal}`)
        assert.ok(seconds++ < 48 * 3600, `Never came to ${goal}`)
        eachSecond(status)
        const from = sent.length
        created.fastForward(1)
        // A status for every second of a day is more than a test needs to keep.
        if (sent.length === from + 1 && seconds % 60 !== 0) sent.pop()
      }
      return seconds
    },

    /** A manual run with the column boiling under total reflux. */
    boil() {
      standIn.do('set_valve', { valve: 'cooling', open: true })
      standIn.do('set_power', { pct: 100 })
      standIn.until(({ columnC }) => columnC > 77)
      standIn.do('set_power', { pct: 65 })
      created.fastForward(300)
    },

    cutPower() {
      created.cause('power')
      created.clear('power')
      standIn.join()
    },

    /** Every page of a run's history, as a phone would fetch them. */
    pages(runId, from = {}) {
      const pages = []
      for (let next = from; next; next = pages.at(-1).next) {
        standIn.do('get_history', { runId, ...next })
        pages.push(sent.at(-2).page)
      }
      return pages
    },

    loggedRuns() {
      standIn.do('get_history')
      return sent.at(-2).runs
    },
  }

  standIn.join()
  return standIn
}
