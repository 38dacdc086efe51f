import ValveClosedIcon from '@mdi/svg/svg/valve-closed.svg'
import { useState } from 'react'
import { RANGES } from '../../../protocol/ranges'
import { formatSpan, formatVolume } from '../../../protocol/wording/format'
import { VALVE_NAMES } from '../../../protocol/wording/names'
import { lacksVapour } from '../../domain/still'
import { useSnapshot } from '../../hooks/storeQueries'
import useNumberDraft from '../../hooks/useNumberDraft'
import useValve from '../../hooks/useValve'
import { colors } from '../../style/tokens'
import ActionButton from '../core/ActionButton'
import AppText from '../core/AppText'
import Card from '../core/Card'
import Hint from '../core/Hint'
import Note from '../core/Note'
import Progress from '../core/Progress'
import { NumberEntry } from '../forms/NumberField'
import ProductValveChoice from './ProductValveChoice'

const FIRST_VOLUME_ML = 300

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

function MeasuredProgress({ controllerId, disabled, onShut }) {
  const progress = useSnapshot(controllerId, progressOf)
  if (!progress) return null
  const { valve, done, live, left, share, taken, target } = progress
  if (done) return <Note tone='good' testID='measured'>{`${VALVE_NAMES[valve]} shut after ${taken}.`}</Note>

  return (
    <>
      <AppText kind='strong' color={live ? colors.ink : colors.quiet} testID='measured'>
        {`${VALVE_NAMES[valve]}: ${taken} of ${target}, ${left}`}
      </AppText>
      <Progress label='Volume taken' done={share} />
      <ActionButton icon={ValveClosedIcon} label='Shut now' disabled={disabled} onPress={() => onShut(valve)} />
    </>
  )
}

/** "Take this much, then shut." The controller counts, so it holds with the phone off. */
export default function MeasuredTakeoff({ controllerId }) {
  const [volumeMl, setVolumeMl] = useState(FIRST_VOLUME_ML)
  const [chosen, setChosen] = useState(null)
  const { taking, suggested } = useSnapshot(controllerId, ({ status }) => ({
    taking: status?.measured?.done === false,
    suggested: status?.valves.takeoff ? 'takeoff' : 'heads',
  }))
  const valve = chosen ?? suggested
  const { send, pending, reason, disabled, confirmation } = useValve(controllerId, valve)
  const draft = useNumberDraft({ value: volumeMl, range: RANGES.stopAfterMl })

  function take(stopAfterMl) {
    setVolumeMl(stopAfterMl)
    setChosen(valve)
    send({ open: true, stopAfterMl })
  }

  return (
    <Card title='Measured take-off'>
      <MeasuredProgress
        controllerId={controllerId}
        disabled={disabled}
        onShut={name => send({ valve: name, open: false })}
      />
      {!taking && (
        <>
          <ProductValveChoice value={valve} disabled={disabled} onChange={setChosen} />
          <NumberEntry
            label='Volume'
            button='Take, then shut'
            draft={draft}
            busy={Boolean(pending?.args.stopAfterMl)}
            disabled={disabled}
            onSubmit={take}
          />
        </>
      )}
      <Hint>{reason ?? 'The controller shuts the valve itself, even with this device off.'}</Hint>
      {confirmation}
    </Card>
  )
}
