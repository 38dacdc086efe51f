import { ID } from '../../../server/testing/samples.js'

const HEATER_KW = 3
const LONGEST_GAP_S = 10

export function judgeRecords({ firmware, world, events, promised, count }) {
  // It keeps no log, so a gap stays a gap.
  if (firmware === 'core-only') return undefined
  const mustKeep = promised('nothing is missed')
  const runs = new Map()
  const toldOf = new Set()
  let present = null

  events.on('report', ({ run }) => {
    if (run && !runs.has(run.id)) runs.set(run.id, { kWh: 0, heat: 0, heatChange: 1 })
    present = run && Object.assign(runs.get(run.id), { run })
  })

  events.on('second', () => {
    if (!present) return
    const { heater } = world.standIn.still.outputs()
    present.kWh += (HEATER_KW * heater) / 3600
    present.heatChange += Math.abs(heater - present.heat)
    present.heat = heater
  })

  events.on('status', ({ run }) => world.session.snapshot().alarm && toldOf.add(run?.id))
  events.on('banners', banners => banners.forEach(({ key }) => toldOf.add(key.split('/').at(-1))))

  function judgeRun({ run: truth, kWh, heatChange }, { run, readings, events: stored }) {
    mustKeep(run.endReason === truth.endReason, `a ${truth.endReason} run was stored as ${run.endReason}`)
    mustKeep(run.endReason !== 'emergency' || toldOf.has(run.id), 'an alarm went untold')

    const [kept, told] = [run, truth].map(({ program, endCause, collectedMl, jars }) =>
      JSON.stringify([
        program,
        endCause,
        collectedMl,
        jars.filter(({ ml }) => ml > 0).map(({ number, fraction, ml }) => [number, fraction, ml]),
      ]),
    )
    mustKeep(!truth.endReason || kept === told, `its result is ${kept}, not ${told}`)

    const times = [0, ...readings.map(({ atS }) => atS), truth.elapsedS]
    const hasGap = times.some((atS, index) => atS - times[index - 1] >= LONGEST_GAP_S)
    mustKeep(!hasGap, `readings have a gap: ${times}`)

    // Those that come once a run has been cleared, such as the water's shutting, are in no status.
    const logged = stored.filter(({ seq }) => Number.isInteger(seq) && seq < truth.eventCount).length
    mustKeep(logged === truth.eventCount, `${logged} of ${truth.eventCount} events were stored`)

    // Each change of power can be placed up to one reading off.
    const allowedKWh = (heatChange * HEATER_KW * LONGEST_GAP_S) / 3600
    mustKeep(Math.abs(run.energyKWh - kWh) <= allowedKWh, `energy is ${run.energyKWh}, not ${kWh}`)
  }

  return async () => {
    for (const [id, truth] of runs) {
      count('runs compared with their records')
      const stored = await world.phone.archive.readWholeRun(ID, id)
      mustKeep(stored, `a ${truth.run.endReason} run was missed`)
      if (stored) judgeRun(truth, stored)
    }
  }
}
