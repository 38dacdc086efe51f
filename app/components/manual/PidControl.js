import { useState } from 'react'
import { SENSORS } from '../../../protocol/equipment'
import { RANGES } from '../../../protocol/ranges'
import { formatTemperature } from '../../../protocol/wording/format'
import { SENSOR_NAMES } from '../../../protocol/wording/names'
import { settingsProblems } from '../../domain/forms'
import { PID_OFF } from '../../domain/fullStatus'
import { useSnapshot } from '../../hooks/storeQueries'
import useCommand from '../../hooks/useCommand'
import useNumberDraft from '../../hooks/useNumberDraft'
import Card from '../core/Card'
import Hint from '../core/Hint'
import RadioGroup from '../core/RadioGroup'
import SwitchRow from '../core/SwitchRow'
import { NumberEntry } from '../forms/NumberField'

const FIRST_GOAL = { targetC: 65, sensor: 'mash' }
const SENSOR_OPTIONS = SENSORS.map(value => ({ value, label: SENSOR_NAMES[value] }))

const describeGoal = ({ targetC, sensor }) =>
  `${SENSOR_NAMES[sensor]?.toLowerCase() ?? 'its probe'} at ${formatTemperature(targetC)}`

export default function PidControl({ controllerId }) {
  const { pending, send, reason, disabled, getSnapshot } = useCommand(controllerId, 'set_pid')
  const pid = useSnapshot(controllerId, ({ status }) => status?.pid ?? PID_OFF)
  // While PID is off, the goal is only a plan on this screen.
  const [plan, setPlan] = useState({
    targetC: pid.targetC ?? FIRST_GOAL.targetC,
    sensor: pid.sensor ?? FIRST_GOAL.sensor,
  })
  const pendingPid = pending?.name === 'set_pid' ? pending.args : null
  const wanted = pendingPid ?? pid
  const goal = wanted.on ? { targetC: wanted.targetC ?? plan.targetC, sensor: wanted.sensor ?? plan.sensor } : plan

  const target = useNumberDraft({
    value: goal.targetC,
    range: RANGES.pidTargetC,
    validate: targetC => settingsProblems('set_pid', { on: true, targetC }, getSnapshot().settings)[0]?.message,
  })

  function changeGoal(change, on = wanted.on) {
    const next = { ...goal, ...change }
    setPlan(next)
    if (on) send({ on, ...next })
  }

  function toggle() {
    if (!wanted.on) return target.submit(targetC => changeGoal({ targetC }, true))
    setPlan(goal)
    return send({ on: false, ...goal })
  }

  const pendingText = pendingPid && (pendingPid.on ? `Asked: hold the ${describeGoal(pendingPid)}` : 'Asked: off')
  return (
    <Card title='Hold a temperature'>
      <SwitchRow
        label='PID'
        detail={[pid.on ? `Holding the ${describeGoal(pid)}` : 'Off', pendingText].filter(Boolean).join('. ')}
        value={pid.on}
        busy={pendingPid !== null}
        disabled={disabled}
        onChange={toggle}
      />
      <NumberEntry
        label='Target temperature'
        button='Set target'
        draft={target}
        disabled={disabled}
        onSubmit={targetC => changeGoal({ targetC })}
      />
      <RadioGroup
        label='Probe to follow'
        options={SENSOR_OPTIONS}
        value={goal.sensor}
        disabled={disabled}
        onChange={sensor => changeGoal({ sensor })}
      />
      <Hint>{reason}</Hint>
    </Card>
  )
}
