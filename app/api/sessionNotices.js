import { isOffered } from '../../protocol/commands.js'
import { isRunning } from '../../protocol/states.js'
import { formatVolume } from '../../protocol/wording/format.js'
import { describe, describeCondition } from '../../protocol/wording/index.js'
import { VALVE_NAMES } from '../../protocol/wording/names.js'
import { describeAlarm, modeName } from '../domain/labels.js'
import { bannersAbout } from '../store/notices.js'
import { UNASKED_STOP } from './commandNotices.js'
import { storedSettings } from './persistence.js'

const NEXT_FRACTION = { heads: 'body', body: 'tails' }

// Whoever clears a run has seen how it ended. A run that ended in an emergency is reset, so that was an earlier one.
const CLEARED_ENDINGS = ['ending/completed', 'ending/user_stop', 'ending/connection_lost', UNASKED_STOP]

/** Tells the user of what a session hears that they must not miss, whichever screen is open. */
export function showSessionNotices({ id, session, stores, notices }) {
  const { show, dismiss } = bannersAbout(id, { stores, notices })
  let state = null
  let hasShownUnreadable = false
  // Until the first live status, a run that was going on when the app closed is as good as lost.
  let firstContact = 'trying'

  function showTakeoffDone({ measured }) {
    if (!measured?.done) return dismiss('takeoff')
    if (stores.lastSeen.get(id)?.announcedTakeoff === measured.id) return undefined
    stores.lastSeen.update(id, { announcedTakeoff: measured.id })
    const body = `${VALVE_NAMES[measured.valve]} shut after ${formatVolume(measured.takenMl)}.`
    return show('takeoff', 'measured take-off is done', { tone: 'good', body })
  }

  /** For a controller that goes on without waiting for the jar. */
  function showJarChange(status) {
    if (isOffered('continue_run', status)) return undefined
    const { headsValve, bodyValve } = session.settings()
    const sharesOutlet = status.state === 'tails' || headsValve === bodyValve
    if (NEXT_FRACTION[state] !== status.state || !sharesOutlet) return dismiss('jar')
    const body = `Valve ${bodyValve} has gone from the ${state} to the ${status.state}.`
    return show('jar', 'change the jar', { tone: 'caution', body })
  }

  function showContactLost({ status, heardAt }) {
    if (!status || !isRunning(status.state)) return
    const body = 'It may still be running, and its alarms cannot reach you.'
    show('offline', 'contact lost', { kind: 'contact', tone: 'caution', body, at: heardAt })
  }

  // What an earlier pairing lost is for this one to find out afresh.
  dismiss('offline')

  const handlers = {
    change() {
      if (firstContact === 'made') return
      const snapshot = session.snapshot()
      if (snapshot.live) {
        firstContact = 'made'
        dismiss('offline')
      } else if (firstContact === 'trying' && snapshot.connection !== 'connecting') {
        firstContact = 'failed'
        showContactLost(snapshot)
      }
    },
    status(status) {
      showTakeoffDone(status)
      if (status.state !== state) showJarChange(status)
      if (state === 'finished' && status.state !== state) dismiss('ending/completed')
      if (isRunning(status.state)) dismiss(`ending/connection_lost/${status.run?.id}`)
      state = status.state
    },
    command(command) {
      if (command.status === 'acked' && command.name === 'clear_run') CLEARED_ENDINGS.forEach(dismiss)
    },
    lost: () => showContactLost(session.snapshot()),
    regained: () => dismiss('offline'),
    unreadable(problem) {
      // A newer controller may send messages that this app has no use for.
      if (hasShownUnreadable || problem.startsWith('op:')) return
      hasShownUnreadable = true
      show('unreadable', 'a message could not be read', { tone: 'info', body: `${problem}.`, silent: true })
    },
  }
  Object.entries(handlers).forEach(([type, handler]) => session.events.on(type, handler))
}

/** Tells how a run ended, unless the user saw it happen or asked for it. */
export function showRunEndNotice({ controllerId, run, missed }, { stores, notices }) {
  const controller = stores.controllers.get(controllerId)
  if (!controller) return
  const subject = `${controller.name}: the ${modeName(run.mode).toLowerCase()} run`
  const show = (ending, rest) =>
    notices.showBanner({
      controllerId,
      kind: 'ended',
      at: run.endedAt ?? undefined,
      key: `${controllerId}/ending/${run.endReason}/${run.id}`,
      title: `${subject} ${ending}`,
      ...rest,
    })
  const isToldAlready = notices.get().banners.some(({ key }) => key === `${controllerId}/${UNASKED_STOP}`)
  const body = missed ? 'The app was away.' : undefined
  const settings = storedSettings(stores, controllerId)

  if (run.endReason === 'connection_lost') {
    const cause = 'The controller may have lost power. This device did not ask for it. Check the equipment.'
    show('was cut short', { tone: 'caution', body: cause })
  } else if (run.endReason === 'emergency' && missed) {
    const { title, text } = run.endCause
      ? describeCondition(run.endCause, settings)
      : describeAlarm({ kind: run.alarm ?? 'unknown', probe: run.alarmProbe })
    show('ended in an emergency', { tone: 'caution', body: [`${title}.`, text].filter(Boolean).join(' ') })
  } else if (run.missedAim && run.endReason !== 'emergency') {
    show('has ended, and missed its aim', { tone: 'caution', body: run.endCause && describe(run.endCause, settings) })
  } else if (run.endReason === 'completed') show('is complete', { tone: 'good', body })
  else if (missed && !isToldAlready) show('was stopped', { tone: 'info', body, silent: true })
}
