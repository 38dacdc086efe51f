import { controlOf, EMERGENCY_STOP } from '../../protocol/commands.js'
import { situationOf, verdictOn } from '../domain/commandEffects.js'
import { LIFETIME_MS } from './delivery.js'

/**
 * Follows commands that got no answer until a status tells what became of them. Each command is stored while it is
 * under way, so that one which outlives the app is followed on its return. A Stop run that failed is followed for as
 * long as its run goes on.
 *
 * `onLeftOver` gets each command from before the app closed, and `onVerdict` one with `done`, `failed` or `unknown`.
 */
export function createUnconfirmed({ controllerId, commands, clock, freshness, onLeftOver, onVerdict }) {
  const byControl = new Map()
  let isClosed = false

  const controlFor = ({ name, args }) => controlOf(name, args)

  function unstore(id) {
    if (commands.get(id)) commands.remove(id)
  }

  function forget(control) {
    if (byControl.has(control)) unstore(byControl.get(control).command.id)
    byControl.delete(control)
  }

  function store({ id, name, args, sentAt }, status) {
    if (!commands.get(id)) commands.put(id, { id, controllerId, name, args, sentAt, situation: situationOf(status) })
    return commands.get(id)
  }

  function follow(command, { mayActForMs = 0, hasFailed = false } = {}) {
    forget(controlFor(command))
    const since = clock.now()
    byControl.set(controlFor(command), { command, since, expiresAt: since + mayActForMs, hasFailed })
  }

  function judge(entry, status) {
    const { command, since, expiresAt, hasFailed } = entry
    const verdict = verdictOn(command, status)
    if (!freshness.isMadeAfter(verdict === 'done' ? since : expiresAt)) return
    entry.hasFailed = verdict === 'failed'
    if (!entry.hasFailed || command.name !== 'stop_run') forget(controlFor(command))
    if (!hasFailed) onVerdict(command, verdict)
  }

  return {
    start() {
      const leftOver = commands.all().filter(command => command.controllerId === controllerId)
      for (const command of leftOver.sort((a, b) => a.sentAt - b.sentAt)) follow(command, { mayActForMs: LIFETIME_MS })
      for (const { command } of byControl.values()) onLeftOver(command)
    },

    onCommand(command, status) {
      if (isClosed || !status || command.name === EMERGENCY_STOP) return
      if (command.status === 'pending') {
        forget(controlFor(command))
        store(command, status)
      } else if (command.reason === 'no_answer') follow(store(command, status))
      else if (command.status === 'failed' && command.name === 'stop_run')
        follow(store(command, status), { hasFailed: true })
      else unstore(command.id)
    },

    onStatus(status) {
      for (const entry of [...byControl.values()]) judge(entry, status)
    },

    byControl: () =>
      Object.fromEntries(
        [...byControl].map(([control, { command }]) => [control, { name: command.name, args: command.args }]),
      ),

    /** What is under way stays stored. */
    close: () => (isClosed = true),
  }
}
