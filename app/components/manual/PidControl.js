import { useState } from 'react'
import { SENSORS } from '../../../protocol/equipment'
import { RANGES } from '../../../protocol/ranges'
import { formatTemperature } from '../../domain/format'
import { settingsProblems } from '../../domain/settingsProblems'
import { SENSOR_NAMES } from '../../domain/words'
import useControl from '../../hooks/useControl'
import useLive from '../../hooks/useLive'
import useNumberDraft from '../../hooks/useNumberDraft'
import Card from '../core/Card'
import Choice from '../core/Choice'
import Hint from '../core/Hint'
import SwitchRow from '../core/SwitchRow'
import NumberEntry from '../forms/NumberEntry'

const FIRST_GOAL = { targetC: 65, sensor: 'mash' }
const SENSOR_OPTIONS = SENSORS.map(value => ({ value, label: SENSOR_NAMES[value] }))

const describeGoal = ({ targetC, sensor }) =>
  `${SENSOR_NAMES[sensor]?.toLowerCase() ?? 'its probe'} at ${formatTemperature(targetC)}`

export default function PidControl({ controllerId }) {
  const { asked, send, reason, disabled, latest } = useControl(controllerId, 'pid', 'heater')
  const pid = useLive(controllerId, ({ pid }) => pid)
  // While PID is off, the goal is only a plan on this screen.
  const [plan, setPlan] = useState({
    targetC: pid.targetC ?? FIRST_GOAL.targetC,
    sensor: pid.sensor ?? FIRST_GOAL.sensor,
  })
  const askedPid = asked?.name === 'set_pid' ? asked.args : null
  const wanted = askedPid ?? pid
  const goal = wanted.on ? { targetC: wanted.targetC ?? plan.targetC, sensor: wanted.sensor ?? plan.sensor } : plan

  const target = useNumberDraft({
    value: goal.targetC,
    range: RANGES.pidTargetC,
    objection: targetC => settingsProblems('set_pid', { on: true, targetC }, latest().settings)[0]?.message,
  })

  function aim(change, on = wanted.on) {
    const next = { ...goal, ...change }
    setPlan(next)
    if (on) send('set_pid', { on, ...next })
  }

  function toggle() {
    if (!wanted.on) return target.submit(targetC => aim({ targetC }, true))
    setPlan(goal)
    return send('set_pid', { on: false, ...goal })
  }

  const asking = askedPid && (askedPid.on ? `Asked: hold the ${describeGoal(askedPid)}` : 'Asked: off')
  return (
    <Card title='Hold a temperature'>
      <SwitchRow
        label='PID'
        detail={[pid.on ? `Holding the ${describeGoal(pid)}` : 'Off', asking].filter(Boolean).join('. ')}
        value={pid.on}
        busy={askedPid !== null}
        disabled={disabled}
        onChange={toggle}
      />
      <NumberEntry
        label='Target temperature'
        button='Set target'
        draft={target}
        disabled={disabled}
        onSubmit={targetC => aim({ targetC })}
      />
      <Choice
        label='Probe to follow'
        options={SENSOR_OPTIONS}
        value={goal.sensor}
        disabled={disabled}
        onChange={sensor => aim({ sensor })}
      />
      <Hint>{reason}</Hint>
    </Card>
  )
}
