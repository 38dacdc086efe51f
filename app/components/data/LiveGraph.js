import useCurrentRun from '../../hooks/runs/useCurrentRun'
import { colors } from '../../style/tokens'
import Card from '../core/Card'
import Words from '../core/Words'
import RunGraphs from './RunGraphs'

export default function LiveGraph({ controllerId }) {
  const run = useCurrentRun(controllerId)
  if (run) return <RunGraphs run={run} />
  return (
    <Card title='Graphs'>
      <Words color={colors.quiet}>Temperatures and power are drawn here during a run. Past runs are under Data.</Words>
    </Card>
  )
}
