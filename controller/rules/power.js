/** The heater's power in a program: what the stage asks for, unless the user has chosen otherwise. */
export function createPower({ saved, heater, emit }) {
  let forStagePct = null

  function set(pct) {
    if (pct !== heater.powerPct()) emit('setpoint', heater.goal() ? 'power_limit_set' : 'power_set', { pct }, pct)
    heater.setPower(pct)
  }

  /** Where the program moves on to another power, someone who had turned it down still meant it. */
  function overridden(programPct) {
    const { chosenPower } = saved.run
    if (!chosenPower) return programPct
    return programPct === chosenPower.insteadOfPct ? chosenPower.pct : Math.min(chosenPower.pct, programPct)
  }

  return {
    set,
    follow: programPct => set(forStagePct ?? overridden(programPct)),

    chooseForStage(pct) {
      forStagePct = pct
    },

    chooseFromNowOn(pct, insteadOfPct) {
      forStagePct = null
      saved.run.chosenPower = { pct, insteadOfPct }
    },

    forgetChoices() {
      forStagePct = saved.run.chosenPower = null
    },
  }
}
