import { EventEmitter } from 'node:events'
import { createMachine as createRealMachine } from '../../controller/rules/machine.js'

/** What the controller's rules really do, whatever is said on the wire: `report`, `second` and `carriedOut`. */
export const machineEvents = new EventEmitter()

export function createMachine(options) {
  const machine = createRealMachine(options)
  const { command, report, step } = machine

  return Object.assign(machine, {
    command(name, args, id, ...rest) {
      const before = report()
      const refusal = command(name, args, id, ...rest)
      if (!refusal) machineEvents.emit('carriedOut', { id, name, before, machine })
      return refusal
    },

    step(dtS, ...rest) {
      if (dtS > 0) machineEvents.emit('second')
      step(dtS, ...rest)
    },

    report() {
      const truth = report()
      machineEvents.emit('report', truth)
      return truth
    },
  })
}
