/**
 * Values that are in range but that these settings rule out, as `{path, kind}`. `kind` is `boiler_limit` for a target
 * at or above the boiler's alarm limit, and `valve_flow` for a rate that the valve cannot pass.
 */
export function conflictsWithSettings(name, args, settings) {
  const target = (value, ...path) => (value >= settings.boilerMaxC ? [{ path, kind: 'boiler_limit' }] : [])
  const rate = (value, ...path) => (value > (settings.valveFlowMlH ?? Infinity) ? [{ path, kind: 'valve_flow' }] : [])

  if (name === 'set_rate') return rate(args.mlH, 'mlH')
  if (name === 'set_pid') return args.on ? target(args.targetC, 'targetC') : []
  if (name !== 'start_run') return []

  const { mode, program } = args
  if (mode === 'distillation') return target(program.endBoilerC, 'endBoilerC')
  if (mode === 'mashing') return program.pauses.flatMap(({ tempC }, index) => target(tempC, 'pauses', index, 'tempC'))
  return [...rate(program.headsRateMlH, 'headsRateMlH'), ...rate(program.bodyRateMlH, 'bodyRateMlH')]
}
