import { COOLING_FROM_C } from '../../protocol/equipment.js'

const RUN_ON_S = 180

/** The cooling-water valve. */
export function createCooling(probes, note) {
  let open = false
  let shutsInS = Infinity

  // A boiler that cannot be read may be hot.
  const isNeeded = () => (probes.tempC('boiler') ?? Infinity) >= COOLING_FROM_C || probes.columnIsHot()

  function set(next) {
    if (next !== open) note('valve', `Cooling water ${next ? 'opened' : 'shut'}`)
    open = next
    shutsInS = Infinity
  }

  function runOn() {
    set(true)
    shutsInS = RUN_ON_S
  }

  return {
    isOpen: () => open,
    set,
    runOn,

    openIfNeeded() {
      if (isNeeded()) set(true)
    },

    /** The heater is off for good: a hot still keeps its water for the last of the vapour. */
    windDown() {
      if (open && isNeeded()) runOn()
      else set(false)
    },

    step(dtS) {
      shutsInS -= dtS
      if (shutsInS <= 0) set(false)
    },
  }
}
