import { FRACTIONS } from '../../../protocol/equipment'
import { formatVolume } from '../../domain/format'
import { FRACTION_NAMES } from '../../domain/words'
import useLive from '../../hooks/useLive'
import Figure from '../core/Figure'
import Figures from '../core/Figures'

function volumesOf({ status }) {
  const collected = status?.run?.collectedMl
  if (!collected || status.mode === 'mashing') return []
  // A pot still's output passes no metered valve, so it is shown only if the controller counts it.
  if (status.mode === 'distillation') return collected.body > 0 ? [['Collected', formatVolume(collected.body)]] : []
  return FRACTIONS.map(fraction => [FRACTION_NAMES[fraction], formatVolume(collected[fraction])])
}

/** The volume of each fraction, for a controller that counts them. */
export default function Collected({ controllerId }) {
  const volumes = useLive(controllerId, volumesOf)
  const live = useLive(controllerId, snapshot => snapshot.live)
  if (volumes.length === 0) return null
  return (
    <Figures>
      {volumes.map(([label, value]) => (
        <Figure key={label} label={label} value={value} old={!live} testID={`collected-${label.toLowerCase()}`} />
      ))}
    </Figures>
  )
}
