import { pauseNumberOf } from '../../../protocol/states'
import { formatDuration, formatSpan } from '../../domain/format'
import { outlookOf } from '../../domain/outlook'
import { modeName } from '../../domain/words'
import useCurrentRun from '../../hooks/runs/useCurrentRun'
import useLive from '../../hooks/useLive'
import { colors } from '../../style/tokens'
import Card from '../core/Card'
import Row from '../core/Row'
import Words from '../core/Words'
import DoneButton from './DoneButton'
import KeyTemperatures from './KeyTemperatures'
import Outputs from './Outputs'
import StateBadge from './StateBadge'

function timeLeft({ state, run }) {
  if (!(run?.stageLeftS > 0)) return null
  const isTimed = state === 'stabilising' || pauseNumberOf(state) !== null
  return `${isTimed ? '' : 'About '}${formatSpan(run.stageLeftS)} left`
}

/** Is all well, and what happens next? */
export default function RunCard({ controllerId }) {
  const { status, live } = useLive(controllerId, ({ status, live }) => ({
    status: status && { mode: status.mode, state: status.state, run: status.run },
    live,
  }))
  // A core-only controller reports no run, so the app's own record of it stands in.
  const recorded = useCurrentRun(controllerId)
  const run = status?.run ?? recorded
  const outlook = status && outlookOf(status, run?.program)
  const left = status && timeLeft(status)
  const color = live ? colors.ink : colors.quiet

  return (
    <Card>
      <StateBadge state={status?.state} live={live} />
      <Row wrap spread>
        <Words kind='heading' color={color} testID='mode'>
          {status ? modeName(status.mode) : 'No status yet'}
        </Words>
        {run && (
          <Words kind='figure' color={color} testID='elapsed'>
            {formatDuration(run.elapsedS)}
          </Words>
        )}
      </Row>
      <KeyTemperatures controllerId={controllerId} />
      {(left || outlook) && (
        <Words color={color} testID='outlook'>
          {left && <Words kind='strong' color={color}>{`${left}. `}</Words>}
          {outlook}
        </Words>
      )}
      <Outputs controllerId={controllerId} />
      <DoneButton controllerId={controllerId} />
    </Card>
  )
}
