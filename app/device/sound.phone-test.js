import mitt from 'mitt'
import { Platform } from 'react-native'
import { REMIND_EVERY_MS, SIREN_CHECK_MS, startSounds } from '../api/attention/sounds'
import * as sound from './sound'
import { haptics, speaker } from './testing/nativeModules'

// React Native's own Vibration runs, over a stand-in for its native half.
const mockMotor = { repeating: null, buzzes: 0 }
jest.unmock('react-native/Libraries/Vibration/Vibration')
jest.mock('react-native/Libraries/Vibration/NativeVibration', () => ({
  __esModule: true,
  default: {
    vibrate: () => mockMotor.buzzes++,
    vibrateByPattern: (pattern, repeatFrom) => (mockMotor.repeating = repeatFrom >= 0 ? pattern : null),
    cancel: () => (mockMotor.repeating = null),
  },
}))

const ALARM = { id: 'alarm', sound: 'siren', seen: false }
const WAIT = { id: 'wait', sound: 'chime', seen: false }

const events = mitt()
let [items, heldMs, stop] = [[], 0, null]

const pass = ms => jest.advanceTimersByTimeAsync(ms)
const subscriberTo = type => listener => (events.on(type, listener), () => events.off(type, listener))

/** Lets promises settle, and runs no timer. */
async function settle() {
  for (let turn = 0; turn < 200; turn++) await null
}

function list(...next) {
  items = next
  events.emit('items')
  return settle()
}

/** A status comes after this long, in which Android has run no timer. */
function statusAfter(ms) {
  heldMs += ms
  events.emit('status')
  return settle()
}

beforeEach(async () => {
  jest.useFakeTimers()
  haptics.length = 0
  mockMotor.buzzes = 0
  speaker.busy = false
  items = []
  stop = startSounds({
    attention: { list: () => items, subscribe: subscriberTo('items') },
    sessions: { snapshot: () => ({}), subscribe: subscriberTo('status') },
    clock: { now: () => Date.now() + heldMs },
    sound,
  })
  await pass(0)
})

afterEach(() => (stop(), settle()))

test('with no timer and no screen, the siren loops through the silent switch until every alarm is silenced', async () => {
  await list(ALARM, { ...ALARM, id: 'other' })
  expect([speaker.looping(), haptics]).toEqual([1, ['error']])
  expect(speaker.mode).toMatchObject({ playsInSilentModeIOS: true, staysActiveInBackground: true })
  await list({ ...ALARM, seen: true }, { ...ALARM, id: 'other' })
  expect(speaker.looping()).toBe(1)
  await list({ ...ALARM, seen: true })
  expect(speaker.looping()).toBe(0)
})

test('a long vibration repeats until the alarm is silenced', async () => {
  await list(ALARM)
  if (Platform.OS === 'android') expect(mockMotor.repeating[1]).toBeGreaterThan(1000)
  else {
    await pass(10000)
    expect(mockMotor.buzzes).toBeGreaterThanOrEqual(10)
  }
  await list()
  mockMotor.buzzes = 0
  await pass(10000)
  expect(mockMotor).toEqual({ repeating: null, buzzes: 0 })
})

test('a siren silenced before it could start stays silent and still', async () => {
  speaker.release()
  list(ALARM)
  await list()
  await pass(3 * SIREN_CHECK_MS)
  expect([speaker.looping(), mockMotor]).toEqual([0, { repeating: null, buzzes: 0 }])
})

test('during a phone call it vibrates, and it sounds once the call ends', async () => {
  speaker.busy = true
  await list(ALARM)
  expect([speaker.looping(), haptics]).toEqual([0, ['error']])
  speaker.busy = false
  await pass(SIREN_CHECK_MS)
  expect(speaker.looping()).toBe(1)
})

describe.each(['release', 'crash'])('after the players’ %s', loss => {
  test('an alarm rings at once', async () => {
    speaker[loss]()
    await list(ALARM)
    expect(speaker.looping()).toBe(1)
  })

  test('a siren that was ringing is back with the next status, though timers are paused', async () => {
    await list(ALARM)
    speaker[loss]()
    expect(speaker.looping()).toBe(0)
    await statusAfter(5000)
    expect(speaker.looping()).toBe(1)
  })

  test('a wait chimes at once, and again by statuses alone', async () => {
    speaker[loss]()
    const before = speaker.chimes
    await list(WAIT)
    await statusAfter(5000)
    expect([speaker.chimes - before, speaker.looping(), haptics]).toEqual([1, 0, ['warning']])
    await statusAfter(REMIND_EVERY_MS)
    expect(speaker.chimes - before).toBe(2)
  })
})
