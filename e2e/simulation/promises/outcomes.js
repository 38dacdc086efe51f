import { controlOf } from '../../../protocol/commands.js'

export function judgeOutcomes({ firmware, world, events, promised, count }) {
  const mustBeTrue = promised('a command’s outcome is told truly')
  const carriedOut = new Set()
  const toldFailed = new Set()
  // By control, the last command that was sent and stored, until it has an outcome.
  const underWay = new Map()
  let lastCarriedOut = null

  function judgeFailure({ id, name, reason = 'no effect' }) {
    // One that was carried out and has since been undone cannot be told from one that failed.
    mustBeTrue(lastCarriedOut !== id, `${name} was said to have failed (${reason}), and had acted`)
    toldFailed.add(id)
  }

  events.on('carriedOut', ({ id, name }) => {
    carriedOut.add(id)
    lastCarriedOut = id
    mustBeTrue(!toldFailed.has(id), `${name} acted after it was said to have failed`)
  })

  events.on('command', command => {
    const { id, name, args, status, reason } = command
    const control = controlOf(name, args)
    if (status === 'pending')
      return world.phone.storage.full ? underWay.delete(control) : underWay.set(control, command)
    if (underWay.get(control)?.id !== id) return
    underWay.delete(control)
    if (status === 'acked') mustBeTrue(carriedOut.has(id), `${name} was said to be done, and had not acted`)
    else if (reason !== 'no_answer' && firmware !== 'core-only') judgeFailure(command)
  })

  events.on('verdict', ({ command, verdict }) => {
    count(`unconfirmed, then ${verdict}`)
    // Without the controller's ping, a delay on its own link goes unseen.
    if (verdict === 'failed' && firmware === 'full') judgeFailure(command)
  })

  events.on('appKilled', () => {
    const { pending } = world.session.snapshot()
    const owed = Object.keys(pending).filter(control => pending[control].args === underWay.get(control)?.args)
    events.once('look', ({ unconfirmed }) => {
      for (const control of owed) mustBeTrue(unconfirmed[control], `${control} was not reported on the app’s return`)
    })
    underWay.clear()
  })
}
