import pLimit from 'p-limit'
import BackgroundService from 'react-native-background-actions'
import { HAS_OWN_MODULES, NOTIFICATION_ICON } from './nativeBuild'

const START_WAIT_MS = 10000

// Android names the service's notification channel after the words that it starts with.
const SERVICE = {
  taskName: 'watch',
  taskTitle: 'Keeping watch',
  taskDesc: 'Shown during a run, so that an alarm can ring.',
  taskIcon: { name: NOTIFICATION_ICON, type: 'drawable' },
  // As in plugins/withBackgroundWatch.cjs.
  foregroundServiceType: ['connectedDevice'],
}

const inTurn = pLimit(1)
let shownLine = null

/** Ends once the service runs its task. Android crashes an app that stops a service which is still starting. */
function start() {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(reject, START_WAIT_MS)
    // While a task is pending, timers run and the processor stays awake.
    function task() {
      clearTimeout(timer)
      resolve()
      return new Promise(() => {})
    }
    BackgroundService.start(task, SERVICE).catch(reject)
  })
}

/** `ready`, or why the app cannot run in the background. */
export const support = HAS_OWN_MODULES ? 'ready' : 'absent'

/** Keeps the app running, under a quiet notification with this `line`. Resolves to whether the system agreed. */
export async function hold(line) {
  if (support !== 'ready') return false
  return inTurn(async () => {
    try {
      if (shownLine === null) await start()
    } catch {
      return false
    }
    if (line !== shownLine) await BackgroundService.updateNotification({ taskDesc: line }).catch(() => {})
    shownLine = line
    return true
  })
}

export function release() {
  if (support !== 'ready') return
  inTurn(() => {
    shownLine = null
    return BackgroundService.stop()
  })
}
