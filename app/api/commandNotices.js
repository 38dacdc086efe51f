import { controlOf, EMERGENCY_STOP } from '../../protocol/commands.js'
import { isRunning } from '../../protocol/states.js'
import { capitalised } from '../../protocol/wording/names.js'
import { describeAction, describeFailure, describeTime, explainFailure } from '../domain/labels.js'
import { bannersAbout } from '../store/notices.js'

const LATE_STOP_MS = 60000

export const UNASKED_STOP = 'ending/unasked'

const uncapitalised = text => text[0].toLowerCase() + text.slice(1)

/** Tells the user what became of their commands and stops, whichever screen is open. */
export function showCommandNotices({ id, session, stores, notices }) {
  const { show, dismiss } = bannersAbout(id, { stores, notices })
  const topicOf = ({ name, args }) => `command/${controlOf(name, args)}`
  const leftOverIds = new Set()
  let state = stores.lastSeen.get(id)?.state ?? 'idle'

  function setAskedToStop(askedToStop) {
    if (Boolean(stores.lastSeen.get(id)?.askedToStop) !== askedToStop) stores.lastSeen.update(id, { askedToStop })
  }

  function showOutcome(command, outcome, banner) {
    const title = `${uncapitalised(describeAction(command))} ${outcome}`
    if (command.name !== 'stop_run' || outcome === 'worked') return show(topicOf(command), title, banner)
    const body = `${banner.body} The run may still be going on: try again, or press Emergency stop.`
    if (isRunning(state)) show(topicOf(command), title, { kind: 'command', tone: 'alarm', body })
  }

  function showLeftOver(command, outcome, tone) {
    const body = `It was sent ${describeTime(command.sentAt)}, and no answer had come when the app closed.`
    showOutcome(command, outcome, { tone, body, silent: true })
  }

  function showFailure(command) {
    notices.toast(describeFailure(command, session.settings()))
    if (command.name !== 'stop_run') return
    const { outcome, cause } = explainFailure(command, session.settings())
    showOutcome(command, outcome, { body: `${capitalised(cause)}.` })
  }

  function showLateStop({ sentAt }) {
    if (Date.now() - sentAt < LATE_STOP_MS) return
    const body = `It was pressed on this device ${describeTime(sentAt)}.`
    show('stop/late', 'your emergency stop has only now been delivered', { tone: 'caution', body })
  }

  /** A controller that does not say why a run stopped may have lost power. */
  function showUnaskedStop() {
    if (stores.lastSeen.get(id)?.askedToStop) return
    const body = 'The controller may have lost power, or someone else stopped it. Check the equipment.'
    show(UNASKED_STOP, 'the run stopped, and this device did not ask', { kind: 'ended', tone: 'caution', body })
  }

  const handlers = {
    command(command) {
      if (command.status === 'failed') showFailure(command)
      if (command.status === 'pending' && command.name === 'stop_run') setAskedToStop(true)
      if (command.status !== 'acked') return
      dismiss(topicOf(command))
      if (command.name === EMERGENCY_STOP) showLateStop(command)
      if (!session.snapshot().stopWaiting) dismiss('stop/unsaved')
    },

    leftOver(command) {
      leftOverIds.add(command.id)
      showLeftOver(command, 'was not confirmed', 'caution')
    },

    verdict({ command, verdict }) {
      const isLeftOver = leftOverIds.delete(command.id)
      if (verdict === 'done') {
        if (isLeftOver) showLeftOver(command, 'worked', 'info')
        else notices.toast(`${describeAction(command)} worked: only the answer was lost.`)
      } else if (verdict === 'failed') {
        if (command.name === 'stop_run') setAskedToStop(false)
        if (isLeftOver) showLeftOver(command, 'failed', 'caution')
        else showFailure({ ...command, reason: 'no_answer', hadNoEffect: true })
      }
    },

    stopUnsaved() {
      const body = 'This device’s storage is full. Keep the app open until the stop is delivered, or it will be lost.'
      show('stop/unsaved', 'the emergency stop could not be saved', { kind: 'command', tone: 'alarm', body })
    },

    status(status) {
      const wasRunning = isRunning(state)
      state = status.state
      if (!isRunning(state)) dismiss(topicOf({ name: 'stop_run' }))
      else if (!wasRunning) setAskedToStop(false)
      if (wasRunning && state === 'stopped' && !status.run?.id) showUnaskedStop()
    },
  }
  Object.entries(handlers).forEach(([type, handler]) => session.events.on(type, handler))
}
