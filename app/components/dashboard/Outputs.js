import { formatEnergy, formatPower, formatRate, NO_VALUE } from '../../domain/format'
import useCurrentRun from '../../hooks/runs/useCurrentRun'
import useLive from '../../hooks/useLive'
import Figure from '../core/Figure'
import Figures from '../core/Figures'

const outputsOf = ({ status, settings, live }) => ({
  power: formatPower(status?.powerPct),
  rate: formatRate(status?.rateMlH, settings.rateUnit),
  old: !live,
})

export default function Outputs({ controllerId }) {
  const { power, rate, old } = useLive(controllerId, outputsOf)
  const run = useCurrentRun(controllerId)
  return (
    <Figures>
      <Figure label='Heater' value={power} old={old} testID='power' />
      <Figure label='Take-off rate' value={rate} old={old} testID='rate' />
      <Figure label='Energy' value={run ? formatEnergy(run.energyKWh) : NO_VALUE} old={old} testID='energy' />
    </Figures>
  )
}
