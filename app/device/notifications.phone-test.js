import { Platform } from 'react-native'
import * as notifications from './notifications'
import { pressAction, system } from './testing/backgroundModules'

beforeAll(notifications.askPermission)

test('a name stays text on Android, which reads HTML, and a notice needs no title or no body', async () => {
  await notifications.show({ id: 'named', title: 'R&D <b>: Water leak' })
  await notifications.show({ id: 'untitled', body: 'Storage is full.' })
  const title = Platform.select({ android: 'R&amp;D &lt;b>: Water leak', ios: 'R&D <b>: Water leak' })
  expect([...system.shown.values()]).toMatchObject([{ title }, { body: 'Storage is full.' }])
})

test('only one that rings offers Silence, and a press of it is heard', async () => {
  const listener = jest.fn()
  notifications.onSilence(listener)
  await notifications.show({ id: 'alarm', title: 'Water leak', isUrgent: true, rings: true })
  await notifications.show({ id: 'wait', title: 'Change the jar' })
  const buttonOf = ({ android, ios }) => android?.actions?.[0].pressAction.id ?? ios?.categoryId
  expect(['alarm', 'wait'].map(id => buttonOf(system.shown.get(id)))).toEqual(['silence', undefined])

  pressAction('alarm', 'default')
  pressAction('alarm', 'silence')
  expect(listener.mock.calls).toEqual([['alarm']])
})
