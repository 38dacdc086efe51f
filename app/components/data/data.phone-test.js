import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import bulk from '../../device/bulk'
import { shared } from '../../device/testing/nativeModules'
import { timelineOf } from '../../domain/timeline'
import { exportRun } from '../../hooks/useExportAndDelete'
import { createArchive } from '../../store/runs/archive'
import { beats, runStatus } from '../../store/runs/testing/statuses'
import { createCursor } from './graphs/cursor'
import Plots from './graphs/Plots'

const ID = 'A1B2C3D4E5F6'

test('a run is stored in AsyncStorage, drawn with its gap, read by finger, shared as CSV and deleted', async () => {
  const onProblem = jest.fn()
  const archive = createArchive({ bulk, onProblem })
  const recorder = archive.recorder(ID, {})
  for (const atS of [...beats(0, 1800), ...beats(2400, 4195)]) recorder.status(runStatus('a', atS))
  recorder.status(runStatus('a', 4200, { state: 'finished' }))
  await recorder.close()

  const cursor = createCursor()
  const graph = await archive.readGraph(ID, 'a', 'all')
  const timeline = timelineOf(await archive.readEvents(ID, 'a'))
  const shown = 'boiler,column,takeoff,vent,mash,powerPct,rateMlH'
  render(<Plots {...{ graph, timeline, cursor, shown }} rateUnit='l_h' width={326} />)
  const power = screen.getByRole('slider', { name: 'Cursor on the power' })
  expect(power).toHaveAccessibilityValue({ text: 'Power from 0:00:00 to 1:10:00: Heater 50% to 50%' })
  // The grid's paths have no round ends.
  const paths = screen.UNSAFE_root.findAll(({ type, props }) => type === 'RNSVGPath' && props.strokeLinecap)
  expect(paths.map(({ props }) => props.d.match(/M/g).length)).toEqual([2, 2, 2, 2, 2, 2, 2])

  const figures = screen.UNSAFE_root.findAll(({ type }) => type === 'RNSVGTSpan').map(({ props }) => props.content)
  expect(figures.slice(-11)).toEqual(['0', '0.5', '1', '0', '50', '100', '0:00', '0:15', '0:30', '0:45', '1:00'])

  const [around] = screen.UNSAFE_root.findAll(({ props }) => props.onStartShouldSetResponderCapture)
  const at = (pageX, pageY) => ({ nativeEvent: { pageX, pageY, locationX: pageX - 20 } })
  around.props.onStartShouldSetResponderCapture(at(100, 300))
  expect(around.props.onMoveShouldSetResponderCapture(at(102, 340))).toBe(false)
  around.props.onStartShouldSetResponderCapture(at(100, 300))
  expect(around.props.onMoveShouldSetResponderCapture(at(58, 302))).toBe(true)
  act(() => void around.props.onResponderMove(at(58, 302)))
  act(() => around.props.onResponderRelease())
  expect(power).toHaveAccessibilityValue({ text: '0:00:00: Heater 50%' })
  fireEvent(power, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } })
  expect(cursor.atS()).toBe(graph.samples[6].atS)
  expect(screen.getByText('0.9 l/h')).toBeTruthy()

  await exportRun(archive, ID, 'a')
  expect(shared).toMatchObject([{ uri: expect.stringMatching(/cache\/distillation-.*\.csv$/), mimeType: 'text/csv' }])
  expect(shared[0].text).toMatch(/,4200,reading,.*,2000,1,,,,.*$/)

  await archive.deleteRuns(ID, ['a'])
  expect((await AsyncStorage.getAllKeys()).sort()).toEqual([`runs1/${ID}/list`, `runs1/${ID}/progress`])
  expect(onProblem).not.toHaveBeenCalled()
})
