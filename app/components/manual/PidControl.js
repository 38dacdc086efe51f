import { SENSORS } from '../../../protocol/equipment'
import { RANGES } from '../../../protocol/ranges'
import { SENSOR_NAMES } from '../../../protocol/wording/names'
import { useServices } from '../../context/ServicesContext'
import { settingsProblems } from '../../domain/forms'
import { describeGoal } from '../../domain/nextStep'
import { isFitted } from '../../domain/still'
import { useLastUsed, useSnapshot } from '../../hooks/storeQueries'
import useCommand from '../../hooks/useCommand'
import useNumberDraft from '../../hooks/useNumberDraft'
import Hint from '../core/Hint'
import RadioGroup from '../core/RadioGroup'
import SwitchRow from '../core/SwitchRow'
import { NumberEntry } from '../forms/NumberField'

const FIRST_GOAL = { targetC: 65, sensor: 'mash' }

function describeSwitch(pid, asked) {
  if (asked) return asked.on ? `Asked: hold the ${describeGoal(asked)}` : 'Asked: off'
  if (!pid) return 'Unknown'
  return pid.on ? `Holding the ${describeGoal(pid)}` : 'Off'
}

const pidOf = ({ pid, status }) => ({ pid, sensors: SENSORS.filter(sensor => isFitted(status, sensor)) })

export default function PidControl({ controllerId }) {
  const { stores, notices } = useServices()
  const { pending, send, disabled, getSnapshot } = useCommand(controllerId, 'set_pid')
  const { pid, sensors } = useSnapshot(controllerId, pidOf)
  // While PID is off, the goal is only a plan on this device.
  const plan = useLastUsed(controllerId, ({ pidGoal }) => pidGoal ?? FIRST_GOAL)
  const asked = pending?.name === 'set_pid' ? pending.args : null
  const wanted = asked ?? pid
  const inForce = wanted?.on ? wanted : {}
  const goal = {
    targetC: inForce.targetC ?? plan.targetC,
    sensor: inForce.sensor ?? (sensors.includes(plan.sensor) ? plan.sensor : sensors[0]),
  }

  const target = useNumberDraft({
    value: goal.targetC,
    range: RANGES.pidTargetC,
    validate: targetC => settingsProblems('set_pid', { on: true, targetC }, getSnapshot().settings)[0]?.message,
  })

  function changeGoal(change, on = wanted?.on) {
    const pidGoal = { ...goal, ...change }
    stores.lastUsed.update(controllerId, { pidGoal })
    if (on) send({ on, ...pidGoal })
  }

  function setTarget(targetC) {
    changeGoal({ targetC })
    if (!wanted?.on) notices.toast(`Switch PID on to hold the ${describeGoal({ ...goal, targetC })}.`)
  }

  function toggle() {
    if (!wanted?.on) return target.submit(targetC => changeGoal({ targetC }, true))
    changeGoal({}, false)
    return send({ on: false, ...goal })
  }

  return (
    <>
      <SwitchRow
        label='PID'
        detail={describeSwitch(pid, asked)}
        value={pid?.on ?? null}
        busy={asked !== null}
        disabled={disabled}
        onChange={toggle}
      />
      <NumberEntry
        label='Target temperature'
        button='Set target'
        kind={target.isEdited ? 'accent' : 'plain'}
        draft={target}
        unsent={target.isEdited}
        disabled={disabled}
        onSubmit={setTarget}
      />
      <RadioGroup
        label='Probe to follow'
        options={sensors.map(value => ({ value, label: SENSOR_NAMES[value] }))}
        value={goal.sensor}
        disabled={disabled}
        onChange={sensor => changeGoal({ sensor })}
      />
      {!disabled && (
        <Hint>
          {pid?.on === false
            ? `Once on, PID holds the ${describeGoal(goal)}.`
            : 'Setting the power by hand turns PID off.'}
        </Hint>
      )}
    </>
  )
}
