/** "Tell me when": one temperature for each probe, told once as the probe passes it. */
export function createAlerts({ saved, probes, conditions, emit }) {
  function remove(probe) {
    saved.alerts = saved.alerts.filter(alert => alert.probe !== probe)
  }

  function hasPassed({ probe, tempC, rising }) {
    const nowC = probes.smoothC(probe)
    return probes.isSettled(probe) && (rising ? nowC >= tempC : nowC <= tempC)
  }

  return {
    /** A null `tempC` clears the probe's alert. */
    set(probe, tempC) {
      conditions.withdraw(({ code, figures }) => code === 'alert' && figures.probe === probe)
      if (tempC === (saved.alerts.find(alert => alert.probe === probe)?.tempC ?? null)) return
      remove(probe)
      if (tempC !== null) saved.alerts.push({ probe, tempC, rising: tempC >= probes.smoothC(probe) })
      emit('setpoint', tempC === null ? 'alert_cleared' : 'alert_set', { probe, tempC }, tempC)
    },

    tick() {
      for (const { probe, tempC } of saved.alerts.filter(hasPassed)) {
        remove(probe)
        conditions.notify('alert', { probe, tempC })
      }
    },
  }
}
