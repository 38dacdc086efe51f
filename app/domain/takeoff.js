import { FRACTIONS } from '../../protocol/equipment.js'
import {
  formatDegrees,
  formatDuration,
  formatRate,
  formatSpan,
  formatTemperature,
  formatVolume,
} from '../../protocol/wording/format.js'
import { FRACTION_NAMES, VALVE_NAMES } from '../../protocol/wording/names.js'
import { equipmentOf, hasProductValve, lacksVapour, openProductValve } from './still.js'

// A flow this near the rate is the rate, give or take rounding.
const FULL_FLOW_SHARE = 0.95

/** What leaves the still now: as the controller says, or else the rate if a valve is open under vapour. */
function flowOf({ status, temperatures }) {
  return status.flowMlH ?? (openProductValve(status) && !lacksVapour(status, temperatures) ? status.rateMlH : 0)
}

/** Why the rate that is set is not what flows, or null. */
function takeoffWarning(snapshot) {
  const { status, settings } = snapshot
  const { mode, rateMlH, valves, valveTest, run } = status
  if (mode === 'distillation' || !hasProductValve(status) || rateMlH === null || valves.takeoff === null) return null
  if (valveTest?.done === false) return 'Fully open for the valve test'
  if (!openProductValve(status)) {
    if (rateMlH === 0) return null
    return run?.held ? 'Not flowing: on hold' : 'Not flowing: no valve is open'
  }
  if (rateMlH === 0) return 'Not flowing: the rate is 0'
  const flowMlH = flowOf(snapshot)
  if (flowMlH === 0) return 'Not flowing: no vapour'
  if (flowMlH >= FULL_FLOW_SHARE * rateMlH) return null
  return `Only about ${formatRate(Math.round(flowMlH / 10) * 10, settings.rateUnit)} flows`
}

/** The take-off rate as `{label, value, warning, note}`. */
export function describeRate(snapshot) {
  const { status, settings } = snapshot
  const warning = status && takeoffWarning(snapshot)
  const isEstimate = status?.run?.estimated && (status.mode === 'distillation' || !hasProductValve(status))
  const isRough = isEstimate && status.rateMlH > 0
  // Two figures are all that an estimate is good for, and they keep it steady.
  const mlH = isRough ? Number(status.rateMlH.toPrecision(2)) : status?.rateMlH
  return {
    label: warning ? 'Rate set' : 'Take-off rate',
    value: `${isRough ? '~' : ''}${formatRate(mlH, settings.rateUnit)}`,
    warning,
    note: isEstimate ? 'Estimated from the heat' : null,
  }
}

export const presentJar = run => run?.jars.find(({ number }) => number === run.jar) ?? null

function describeMeasured(snapshot) {
  const { valves, measured } = snapshot.status
  const { valve, targetMl, takenMl } = measured
  // Two open valves share the flow.
  const mlH = valves[valve] ? flowOf(snapshot) / (valves.heads && valves.takeoff ? 2 : 1) : 0
  const left = mlH > 0 ? `${formatSpan(((targetMl - takenMl) / mlH) * 3600)} left` : 'not flowing'
  return {
    isMeasured: true,
    label: VALVE_NAMES[valve],
    value: formatVolume(takenMl),
    share: takenMl / targetMl,
    note: `of ${formatVolume(targetMl)},\n${left}`,
  }
}

/** For when no jar is being filled. */
function likelyFraction({ mode, state, valves }) {
  if (FRACTIONS.includes(state)) return state
  return valves.heads || mode === 'rectification' ? 'heads' : 'body'
}

/** The volume that matters now, as `{label, value, share, note}`, or null if the controller counts none. */
export function describeVolume(snapshot) {
  const { status } = snapshot
  if (status?.measured?.done === false) return describeMeasured(snapshot)
  if (!status?.run?.collectedMl || equipmentOf(status) === 'tun') return null

  const { collectedMl, jarMl, estimated, program } = status.run
  const jar = presentJar(status.run)?.toS === null ? presentJar(status.run) : null
  const fraction = jar?.fraction ?? likelyFraction(status)
  const aimMl = status.state === 'heads' && program?.headsMl
  const jarShare = jar && jarMl ? jar.ml / jarMl : null
  const inJar = jar && `Jar ${jar.number}: ${formatVolume(jar.ml)}${jarMl ? ` of ${formatVolume(jarMl)}` : ''}`
  const notes = [aimMl ? `of ${formatVolume(aimMl)}` : inJar, estimated && 'Estimated']
  return {
    label: status.mode === 'distillation' && fraction === 'body' ? 'Collected' : FRACTION_NAMES[fraction],
    value: formatCounted(collectedMl[fraction], estimated),
    share: aimMl ? collectedMl.heads / aimMl : jarShare,
    note: notes.filter(Boolean).join('\n'),
  }
}

/** A volume, marked if it is only an estimate. */
export const formatCounted = (ml, estimated) => `${estimated && ml > 0 ? '~' : ''}${formatVolume(ml)}`

/** What is known of how a jar was filled, as `[label, value]`. */
export function jarFacts({ fromS, toS, boilerFromC, boilerToC, columnFromC, columnToC, abv }) {
  const span = (fromC, toC) => fromC !== null && `${formatDegrees(fromC)} to ${formatTemperature(toC)}`
  return [
    ['Run time', fromS !== null && `${formatDuration(fromS)} to ${toS === null ? 'now' : formatDuration(toS)}`],
    ['Boiler', span(boilerFromC, boilerToC)],
    ['Column', span(columnFromC, columnToC)],
    ['Estimated strength', abv !== null && `${Math.round(abv)}% ABV`],
  ].filter(([, value]) => value)
}

/** Only the controller can tell whether a strength is to be trusted, so none is worked out here. */
export function describeStrength({ strength }) {
  const known = Object.entries({ vapour: strength?.vapourAbv, boiler: strength?.boilerAbv })
    .filter(([, abv]) => Number.isFinite(abv))
    .map(([place, abv]) => `${place} ${Math.round(abv)}% ABV`)
  return known.length > 0 ? `Estimated now: ${known.join(', ')}.` : null
}
