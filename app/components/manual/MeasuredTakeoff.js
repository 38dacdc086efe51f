import { RANGES } from '../../../protocol/ranges'
import { formatVolume } from '../../../protocol/wording/format'
import { VALVE_NAMES } from '../../../protocol/wording/names'
import { useServices } from '../../context/ServicesContext'
import { openProductValve } from '../../domain/still'
import { useLastUsed, useSnapshot } from '../../hooks/storeQueries'
import useNumberDraft from '../../hooks/useNumberDraft'
import useProductValve from '../../hooks/useProductValve'
import useValve from '../../hooks/useValve'
import ActionButton from '../core/ActionButton'
import AppText from '../core/AppText'
import Hint from '../core/Hint'
import Progress from '../core/Progress'
import RadioGroup from '../core/RadioGroup'
import { NumberEntry } from '../forms/NumberField'

const FIRST_VOLUME_ML = 300

function UnderWay({ controllerId, measured: { valve, takenMl, targetMl } }) {
  const { send, disabled } = useValve(controllerId, valve)
  return (
    <>
      <AppText kind='strong'>{`${VALVE_NAMES[valve]}: ${formatVolume(takenMl)} of ${formatVolume(targetMl)}`}</AppText>
      <Progress label='Volume taken' done={takenMl / targetMl} />
      <ActionButton label='Shut now' disabled={disabled} onPress={() => send({ open: false })} />
    </>
  )
}

/** "Take this much, then shut." The controller counts, so it holds with the phone off. */
export default function MeasuredTakeoff({ controllerId, onSent }) {
  const { stores } = useServices()
  const measured = useSnapshot(controllerId, ({ status }) => status?.measured ?? null)
  const volumeMl = useLastUsed(controllerId, ({ measuredMl }) => measuredMl ?? FIRST_VOLUME_ML)
  const valve = useProductValve(controllerId, openProductValve)
  const { send, pending, reason, disabled, confirmation } = useValve(controllerId, valve.value, onSent)
  const draft = useNumberDraft({ value: volumeMl, range: RANGES.stopAfterMl })
  if (measured?.done === false) return <UnderWay controllerId={controllerId} measured={measured} />

  function take(stopAfterMl) {
    stores.lastUsed.update(controllerId, { measuredMl: stopAfterMl })
    send({ open: true, stopAfterMl })
  }

  const result = measured && `${VALVE_NAMES[measured.valve]} shut after ${formatVolume(measured.takenMl)}.`
  return (
    <>
      <RadioGroup unlabelled {...valve} disabled={disabled} />
      <NumberEntry
        label='Volume'
        button='Take, then shut'
        draft={draft}
        busy={Boolean(pending?.args.stopAfterMl)}
        disabled={disabled}
        onSubmit={take}
      />
      <Hint>{reason ?? result ?? 'The controller counts, even with this device off.'}</Hint>
      {confirmation}
    </>
  )
}
