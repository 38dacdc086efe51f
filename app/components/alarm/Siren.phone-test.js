import { act, render } from '@testing-library/react-native'
import { chime } from '../../device/sound'
import { haptics, speaker } from '../../device/testing/nativeModules'
import Siren from './Siren'

const pass = ms => act(() => jest.advanceTimersByTimeAsync(ms))

beforeEach(() => {
  jest.useFakeTimers()
  haptics.length = 0
  speaker.busy = false
})

test('the siren loops through the silent switch, and vibrates, until it is silenced', async () => {
  const view = render(<Siren name='Shed' sounding />)
  await pass(3000)
  expect(speaker.looping()).toBe(1)
  expect(speaker.mode.playsInSilentModeIOS).toBe(true)
  expect(haptics).toEqual(Array(5).fill('error'))

  view.rerender(<Siren name='Shed' sounding={false} />)
  await pass(3000)
  expect(speaker.looping()).toBe(0)
  expect(haptics).toHaveLength(5)
})

test('a siren silenced before it could start stays silent', async () => {
  render(<Siren name='Shed' sounding />).unmount()
  await pass(3000)
  expect(speaker.looping()).toBe(0)
})

test('two alarms share one siren, which lasts until both are silenced', async () => {
  const both = shed => (
    <>
      <Siren name='Shed' sounding={shed} />
      <Siren name='Kitchen' sounding />
    </>
  )
  const view = render(both(true))
  view.rerender(both(false))
  await pass(1000)
  expect(speaker.looping()).toBe(1)
  view.unmount()
  await pass(1000)
  expect(speaker.looping()).toBe(0)
})

test('during a phone call it vibrates, and it sounds once the call ends', async () => {
  speaker.busy = true
  render(<Siren name='Shed' sounding />)
  await pass(1000)
  expect(speaker.looping()).toBe(0)
  expect(haptics).toContain('error')

  speaker.busy = false
  await pass(1000)
  expect(speaker.looping()).toBe(1)
})

test('a siren whose player dies is loaded again', async () => {
  render(<Siren name='Shed' sounding />)
  await pass(100)
  speaker.crash()
  expect(speaker.looping()).toBe(0)
  await pass(2000)
  expect(speaker.looping()).toBe(1)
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
