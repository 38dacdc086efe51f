const JUMP_MS = 1000

/**
 * Two clocks in ms, neither of which goes back. `steady` may stand still while the device sleeps, so it never
 * overstates time. `now` counts sleep too, and with it any forward jump of the calendar, so it never understates it.
 */
export function createClock() {
  const steady = () => performance.now()
  let lead = Date.now() - steady()
  let slept = 0

  function now() {
    const at = steady()
    const newLead = Date.now() - at
    if (newLead - lead > JUMP_MS) slept += newLead - lead
    lead = newLead
    return at + slept
  }

  return { steady, now }
}
