import { AppState } from 'react-native'
import { createAttention } from '../api/attention/attention'
import { startSounds } from '../api/attention/sounds'
import { createClock } from '../api/clock'
import { createSessionManager } from '../api/sessionManager'
import { OPENING_AT_ONCE } from '../config/platform'
import { onOtherTabWrite, showInTabTitle } from '../device/browser'
import bulk from '../device/bulk'
import { newId } from '../device/ids'
import { watchNetwork } from '../device/network'
import secrets from '../device/secrets'
import * as sound from '../device/sound'
import storage from '../device/storage'
import { startWebApp } from '../device/webApp'
import { socketClass } from '../device/webSocket'
import { createNotices } from '../store/notices'
import { createArchive } from '../store/runs/archive'
import { createPrefs, createStores } from '../store/stores'
import { createQueryClient, syncQueryCache } from './queryCache'

function nameAlarmInTab({ attention, stores }) {
  let undo = () => {}
  return attention.subscribe(() => {
    undo()
    const alarm = attention.list().find(({ kind }) => kind === 'alarm')
    if (alarm) undo = showInTabTitle(`⚠ Alarm: ${stores.controllers.get(alarm.controllerId).name}`)
  })
}

/** Joins the stores and the sockets to this device. `close` lets go of it again. */
export default async function startServices() {
  const notices = createNotices()
  const onProblem = body => notices.showBanner({ key: `storage/${body}`, tone: 'caution', body, silent: true })
  const stores = createStores({ storage, onProblem })
  await stores.loadAll()
  const archive = createArchive({ bulk, newId, onProblem })
  const sessions = createSessionManager({
    stores,
    secrets,
    archive,
    notices,
    newId,
    WebSocket: socketClass(),
    openingAtOnce: OPENING_AT_ONCE,
  })
  const attention = createAttention({ stores, sessions, notices })
  const services = {
    attention,
    notices,
    stores,
    archive,
    sessions,
    prefs: createPrefs(stores.prefs),
    // What was typed into a program's form, kept while the app is open.
    drafts: new Map(),
    queryClient: createQueryClient(),
  }
  syncQueryCache(services)

  const appState = AppState.addEventListener('change', state =>
    state === 'active' ? sessions.wake() : archive.flush(),
  )
  const cleanups = [
    () => appState.remove(),
    onOtherTabWrite(key => stores.load([key])),
    watchNetwork(connected => {
      notices.setNetwork(connected)
      sessions.setNetwork(connected)
    }),
    startSounds({ attention, sessions, clock: createClock(), sound }),
    nameAlarmInTab(services),
    attention.close,
    startWebApp(services),
    sessions.close,
    () => services.queryClient.clear(),
  ]
  return { ...services, close: () => cleanups.forEach(cleanUp => cleanUp()) }
}
