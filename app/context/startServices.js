import { AppState } from 'react-native'
import { createAttention } from '../api/attention/attention'
import { startSounds } from '../api/attention/sounds'
import { createClock } from '../api/clock'
import { createSessionManager } from '../api/sessionManager'
import { createWatch } from '../api/watch/watch'
import { OPENING_AT_ONCE } from '../config/platform'
import * as background from '../device/background'
import { onOtherTabWrite } from '../device/browser'
import bulk from '../device/bulk'
import { isInFront, onFrontChange } from '../device/foreground'
import { newId } from '../device/ids'
import { watchNetwork } from '../device/network'
import * as notifications from '../device/notifications'
import secrets from '../device/secrets'
import * as sound from '../device/sound'
import storage from '../device/storage'
import { startWebApp } from '../device/webApp'
import { socketClass } from '../device/webSocket'
import { createNotices } from '../store/notices'
import { createArchive } from '../store/runs/archive'
import { createPrefs, createStores } from '../store/stores'
import { createFrontQueue, createQueryClient, syncQueryCache } from './queryCache'
import { followInTab } from './tab'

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
  const clock = createClock()
  const device = { background, notifications, isInFront, onFrontChange }
  const watch = createWatch({ stores, sessions, attention, clock, device })
  const frontQueue = createFrontQueue()
  const services = {
    attention,
    watch,
    whenInFront: frontQueue.add,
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
    startSounds({ attention, sessions, clock, sound }),
    followInTab(services),
    frontQueue.close,
    watch.close,
    attention.close,
    startWebApp(services),
    sessions.close,
    notices.close,
    () => services.queryClient.clear(),
  ]
  return { ...services, close: () => cleanups.forEach(cleanUp => cleanUp()) }
}
