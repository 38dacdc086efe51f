import { useState } from 'react'
import { SENSORS } from '../../../protocol/equipment'
import { RANGES } from '../../../protocol/ranges'
import { formatTemperature } from '../../../protocol/wording/format'
import { SENSOR_NAMES } from '../../../protocol/wording/names'
import { equipmentOf, hasDrift, isFitted, keySensors } from '../../domain/still'
import { useSnapshot } from '../../hooks/storeQueries'
import useCommand from '../../hooks/useCommand'
import useNumberDraft from '../../hooks/useNumberDraft'
import ActionButton from '../core/ActionButton'
import Hint from '../core/Hint'
import RadioGroup from '../core/RadioGroup'
import SwitchRow from '../core/SwitchRow'
import NumberField, { NumberEntry } from '../forms/NumberField'

const FIRST_DELTA_C = 0.3

export const describeAlert = ({ probe, tempC }) => `${SENSOR_NAMES[probe]} passes ${formatTemperature(tempC)}`

/** `useCommand` for a form, which stays open until the controller has taken it. */
function useLimitCommand(controllerId, name, onDone, fixedArgs) {
  const { send, pending, reason, disabled } = useCommand(controllerId, name, fixedArgs)
  async function submit(args) {
    const { status } = await send(args)
    if (status === 'acked') onDone()
  }
  return { submit, reason, disabled, busy: pending !== null }
}

export function CutoffForm({ controllerId, onDone }) {
  const { submit, reason, disabled, busy } = useLimitCommand(controllerId, 'set_cutoff', onDone)
  const { cutoff, byColumn, byBoiler } = useSnapshot(controllerId, ({ status }) => ({
    cutoff: status.cutoff,
    byColumn: hasDrift(status),
    byBoiler: isFitted(status, 'boiler'),
  }))
  const present = cutoff ?? { deltaC: byColumn ? FIRST_DELTA_C : null, boilerC: null, reopen: false }
  const delta = useNumberDraft({ value: present.deltaC, range: RANGES.cutoffDeltaC, optional: true })
  const boiler = useNumberDraft({ value: present.boilerC, range: RANGES.cutoffBoilerC, optional: true })
  const [reopen, setReopen] = useState(present.reopen)

  function save() {
    const [deltaC, boilerC] = [delta.read(), boiler.read()]
    if (!deltaC.problem && !boilerC.problem) submit({ deltaC: deltaC.value, boilerC: boilerC.value, reopen })
  }

  return (
    <>
      <Hint>
        {reason ?? 'The controller shuts the take-off and heads valves at either limit. One left empty is not used.'}
      </Hint>
      {byColumn && (
        <NumberField
          label='Delta'
          hint='Above the reference. If none is pinned, one is taken once the column is steady.'
          {...delta.field}
          onSubmitEditing={save}
        />
      )}
      {byBoiler && <NumberField label='Boiler temperature' {...boiler.field} onSubmitEditing={save} />}
      {byColumn && <SwitchRow label='Reopen when the column is back' value={reopen} onChange={setReopen} />}
      <ActionButton kind='accent' label='Set limits' busy={busy} disabled={disabled} onPress={save} />
      {cutoff && (
        <ActionButton label='Turn off' disabled={disabled} onPress={() => submit({ deltaC: null, boilerC: null })} />
      )}
    </>
  )
}

export function JarSizeForm({ controllerId, onDone }) {
  const { submit, reason, disabled, busy } = useLimitCommand(controllerId, 'set_jar_size', onDone)
  const { jarMl, isPot } = useSnapshot(controllerId, ({ status }) => ({
    jarMl: status.run?.jarMl ?? null,
    isPot: equipmentOf(status) === 'pot',
  }))
  const size = useNumberDraft({ value: jarMl, range: RANGES.jarMl })
  const whenFull = isPot
    ? 'You are warned before the jar is full, and then the heater goes off. The volume is an estimate, so leave room.'
    : 'When the jar is full, the valve shuts and the run waits for you.'
  return (
    <>
      <Hint>{reason ?? whenFull}</Hint>
      <NumberEntry
        label='Jar size'
        button='Set size'
        draft={size}
        busy={busy}
        disabled={disabled}
        onSubmit={ml => submit({ ml })}
      />
      {jarMl !== null && <ActionButton label='No limit' disabled={disabled} onPress={() => submit({ ml: null })} />}
    </>
  )
}

export function AlertForm({ controllerId, onDone }) {
  const { alerts, sensors, likeliest } = useSnapshot(controllerId, ({ status }) => ({
    alerts: status.alerts,
    sensors: SENSORS.filter(sensor => isFitted(status, sensor)),
    likeliest: status.alerts[0]?.probe ?? keySensors(status)[0],
  }))
  const [probe, setProbe] = useState(likeliest ?? sensors[0])
  const { submit, reason, disabled, busy } = useLimitCommand(controllerId, 'set_alert', onDone, { probe })
  const alert = alerts.find(each => each.probe === probe)
  const temperature = useNumberDraft({ value: alert?.tempC ?? null, range: RANGES.alertC })
  return (
    <>
      <Hint>{reason ?? 'You are told once, when the probe passes this temperature on its way up or down.'}</Hint>
      <RadioGroup
        label='Probe'
        options={sensors.map(value => ({ value, label: SENSOR_NAMES[value] }))}
        value={probe}
        onChange={setProbe}
      />
      <NumberEntry
        label='Temperature'
        button='Tell me'
        draft={temperature}
        busy={busy}
        disabled={disabled}
        onSubmit={tempC => submit({ tempC })}
      />
      <ActionButton label='Turn off' disabled={disabled || !alert} onPress={() => submit({ tempC: null })} />
    </>
  )
}
