import { FRACTIONS } from '../../../protocol/equipment'
import { formatVolume } from '../../../protocol/wording/format'
import { FRACTION_NAMES } from '../../../protocol/wording/names'
import { useSnapshot } from '../../hooks/storeQueries'
import Readout, { ReadoutGrid } from '../core/Readout'

function volumesOf({ status }) {
  const collected = status?.run?.collectedMl
  if (!collected || status.mode === 'mashing') return []
  // A pot still's output passes no metered valve, so it is shown only if the controller counts it.
  if (status.mode === 'distillation') return collected.body > 0 ? [['Collected', formatVolume(collected.body)]] : []
  return FRACTIONS.map(fraction => [FRACTION_NAMES[fraction], formatVolume(collected[fraction])])
}

/** The volume of each fraction, for a controller that counts them. */
export default function Collected({ controllerId }) {
  const volumes = useSnapshot(controllerId, volumesOf)
  const live = useSnapshot(controllerId, snapshot => snapshot.live)
  if (volumes.length === 0) return null
  return (
    <ReadoutGrid>
      {volumes.map(([label, value]) => (
        <Readout key={label} label={label} value={value} stale={!live} testID={`collected-${label.toLowerCase()}`} />
      ))}
    </ReadoutGrid>
  )
}
