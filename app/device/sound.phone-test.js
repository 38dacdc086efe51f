import { chime, ring, stopRinging } from './sound'
import { haptics, speaker } from './testing/nativeModules'

const pass = ms => jest.advanceTimersByTimeAsync(ms)

beforeEach(() => {
  jest.useFakeTimers()
  haptics.length = 0
  speaker.busy = false
})

test('a siren silenced before it could start stays silent', async () => {
  ring()
  stopRinging()
  await pass(3000)
  expect(speaker.looping()).toBe(0)
})

test('the chime sounds once and vibrates once, even if its player died since it was loaded', async () => {
  speaker.crash()
  const before = speaker.chimes
  chime()
  await pass(3000)
  expect(speaker.chimes).toBe(before + 1)
  expect(speaker.looping()).toBe(0)
  expect(haptics).toEqual(['warning'])
})
