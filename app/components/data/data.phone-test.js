import AsyncStorage from '@react-native-async-storage/async-storage'
import { render, screen } from '@testing-library/react-native'
import bulk from '../../device/bulk'
import { shared } from '../../device/testing/nativeModules'
import { exportRun } from '../../hooks/useRunActions'
import { createArchive } from '../../store/runs/archive'
import { beats, runStatus } from '../../store/runs/testing/statuses'
import Plots from './Plots'

const ID = 'A1B2C3D4E5F6'

test('a run is stored in AsyncStorage, drawn with its gap, shared as CSV and deleted', async () => {
  const onProblem = jest.fn()
  const archive = createArchive({ bulk, onProblem })
  const recorder = archive.recorder(ID, {})
  for (const atS of [...beats(0, 1800), ...beats(2400, 4195)]) recorder.status(runStatus('a', atS))
  recorder.status(runStatus('a', 4200, { state: 'finished' }))
  await recorder.close()

  render(<Plots graph={await archive.readGraph(ID, 'a', 'all')} width={320} />)
  expect(screen.getByRole('img', { name: 'Power from 0:00:00 to 1:10:00: Heater 50% to 50%' })).toBeTruthy()
  // The grid's paths have no round ends.
  const paths = screen.UNSAFE_root.findAll(({ type, props }) => type === 'RNSVGPath' && props.strokeLinecap)
  expect(paths.map(({ props }) => props.d.match(/M/g).length)).toEqual([2, 2, 2, 2, 2, 2])

  const figures = screen.UNSAFE_root.findAll(({ type }) => type === 'RNSVGTSpan').map(({ props }) => props.content)
  expect(figures.slice(-8)).toEqual(['0:00', '0:15', '0:30', '0:45', '1:00', '0', '50', '100'])

  await exportRun(archive, ID, 'a')
  expect(shared).toMatchObject([{ uri: expect.stringMatching(/cache\/distillation-.*\.csv$/), mimeType: 'text/csv' }])
  expect(shared[0].text).toMatch(/,4200,reading,.*,2000,1(,*)$/)

  await archive.deleteRuns(ID, ['a'])
  expect((await AsyncStorage.getAllKeys()).sort()).toEqual([`runs1/${ID}/list`, `runs1/${ID}/progress`])
  expect(onProblem).not.toHaveBeenCalled()
})
