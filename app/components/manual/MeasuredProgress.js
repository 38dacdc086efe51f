import { formatSpan, formatVolume } from '../../domain/format'
import { lacksVapour } from '../../domain/takeoff'
import { VALVE_NAMES } from '../../domain/words'
import useLive from '../../hooks/useLive'
import { colors } from '../../style/tokens'
import ActionButton from '../core/ActionButton'
import Note from '../core/Note'
import Progress from '../core/Progress'
import Words from '../core/Words'

function progressOf({ status, temperatures, live }) {
  if (!status?.measured) return null
  const { valve, targetMl, takenMl, done } = status.measured
  // Two open valves share the rate.
  const mlH = status.rateMlH / (status.valves.heads && status.valves.takeoff ? 2 : 1)
  const flows = mlH > 0 && !lacksVapour(status, temperatures)
  const left = flows ? `${formatSpan(((targetMl - takenMl) / mlH) * 3600)} left` : 'nothing is flowing'
  return {
    valve,
    done,
    live,
    left,
    share: takenMl / targetMl,
    taken: formatVolume(takenMl),
    target: formatVolume(targetMl),
  }
}

export default function MeasuredProgress({ controllerId, disabled, onShut }) {
  const progress = useLive(controllerId, progressOf)
  if (!progress) return null
  const { valve, done, live, left, share, taken, target } = progress
  if (done) return <Note tone='good' testID='measured'>{`${VALVE_NAMES[valve]} shut after ${taken}.`}</Note>

  return (
    <>
      <Words kind='strong' color={live ? colors.ink : colors.quiet} testID='measured'>
        {`${VALVE_NAMES[valve]}: ${taken} of ${target}, ${left}`}
      </Words>
      <Progress label='Volume taken' done={share} />
      <ActionButton icon='valve-closed' label='Shut now' disabled={disabled} onPress={() => onShut(valve)} />
    </>
  )
}
