import { useState } from 'react'
import { outletOf, VALVE_TEST_S } from '../../protocol/equipment'
import { formatRate, formatSpan } from '../../protocol/wording/format'
import OfflineNote from '../components/controllers/OfflineNote'
import ActionButton from '../components/core/ActionButton'
import AppText from '../components/core/AppText'
import Card from '../components/core/Card'
import ConfirmSheet from '../components/core/ConfirmSheet'
import Hint from '../components/core/Hint'
import Page from '../components/core/Page'
import Progress from '../components/core/Progress'
import RadioGroup from '../components/core/RadioGroup'
import NumberField from '../components/forms/NumberField'
import TemperatureStrip from '../components/manual/TemperatureStrip'
import { useServices } from '../context/ServicesContext'
import {
  describePowerNeeded,
  flowOfTest,
  powerDoubt,
  resultDoubt,
  TEST_VOLUME_RANGE,
  whyCannotTestValve,
} from '../domain/calibration'
import { useSnapshot } from '../hooks/storeQueries'
import useCommand from '../hooks/useCommand'
import useGoBack from '../hooks/useGoBack'
import useNumberDraft from '../hooks/useNumberDraft'
import useProductValve from '../hooks/useProductValve'

const testOf = ({ status, settings, temperatures }) => ({
  test: status?.valveTest ?? null,
  powerPct: status?.powerPct ?? 0,
  settings,
  whyNotReady: status && whyCannotTestValve(status, temperatures),
})

function RunStep({ controllerId, valve }) {
  const { test, powerPct, settings, whyNotReady } = useSnapshot(controllerId, testOf)
  const { pending, send, reason } = useCommand(controllerId, 'test_valve', { valve })
  const shutting = useCommand(controllerId, 'set_valve', { valve: test?.valve, open: false })
  const [doubt, setDoubt] = useState(null)

  function open() {
    const found = powerDoubt(powerPct, settings)
    if (found) setDoubt(found)
    else send()
  }

  if (test?.done === false) {
    return (
      <>
        <AppText kind='strong'>{`Fully open, ${formatSpan(test.leftS)} left`}</AppText>
        <Progress label='Time run' done={1 - test.leftS / VALVE_TEST_S} />
        <ActionButton label='Shut now' disabled={shutting.disabled} onPress={() => shutting.send()} />
      </>
    )
  }
  return (
    <>
      <ActionButton
        kind={test ? 'plain' : 'accent'}
        label='Open for one minute'
        busy={pending !== null}
        disabled={Boolean(reason ?? whyNotReady)}
        onPress={open}
      />
      <Hint>{reason ?? whyNotReady}</Hint>
      {doubt && (
        <ConfirmSheet
          title='Test at this power?'
          confirmLabel='Open anyway'
          onConfirm={() => send()}
          onClose={() => setDoubt(null)}
        >
          {doubt}
        </ConfirmSheet>
      )}
    </>
  )
}

function ResultStep({ controllerId }) {
  const { notices } = useServices()
  const goBack = useGoBack()
  const { test, powerPct, settings } = useSnapshot(controllerId, testOf)
  const { send, pending, disabled: isUnavailable } = useCommand(controllerId, 'set_settings')
  const volume = useNumberDraft({ value: null, range: TEST_VOLUME_RANGE })
  const [question, setQuestion] = useState(null)
  const disabled = !test?.done || isUnavailable

  // The result is judged by the lowest power seen in its test, not by what the heater was turned to afterwards.
  const [lowest, setLowest] = useState(null)
  const lowestPct = lowest && lowest.testId === test?.id ? lowest.powerPct : null
  if (test?.done === false && (lowestPct === null || powerPct < lowestPct)) setLowest({ testId: test.id, powerPct })

  async function save(ml) {
    const valveFlowMlH = flowOfTest(ml)
    const { status } = await send({ ...settings, valveFlowMlH })
    if (status !== 'acked') return
    notices.toast(`Calibrated: the open valve passes ${formatRate(valveFlowMlH, settings.rateUnit)}.`)
    goBack()
  }

  function submit() {
    const { value: ml, problem } = volume.read()
    if (problem) return
    const doubt = resultDoubt(ml, lowestPct ?? powerPct, settings)
    if (doubt) setQuestion({ ml, doubt })
    else save(ml)
  }

  return (
    <>
      <NumberField
        label='Measured volume'
        {...volume.field}
        disabled={disabled}
        hint={test?.done ? undefined : 'Available once the minute is over'}
        onSubmitEditing={submit}
        action={
          <ActionButton kind='accent' label='Save' busy={pending !== null} disabled={disabled} onPress={submit} />
        }
      />
      {question && (
        <ConfirmSheet
          title='Is this result right?'
          confirmLabel='Save anyway'
          onConfirm={() => save(question.ml)}
          onClose={() => setQuestion(null)}
        >
          {`${question.doubt} Every rate and volume will rest on it.`}
        </ConfirmSheet>
      )}
    </>
  )
}

/** Measures the flow of a fully open valve, on which every pulsed rate rests. */
export default function Calibration({ route }) {
  const { controllerId } = route.params
  const { test, settings } = useSnapshot(controllerId, testOf)
  const valve = useProductValve(controllerId, status => status?.valveTest?.valve)
  const flow = formatRate(settings.valveFlowMlH, settings.rateUnit)

  return (
    <Page
      toolbar={<TemperatureStrip controllerId={controllerId} />}
      footer={<OfflineNote controllerId={controllerId} />}
    >
      <Card title='1. Get ready'>
        <RadioGroup {...valve} disabled={test?.done === false} />
        <AppText>
          {`With the still boiling steadily, put an empty measuring cylinder under valve ${outletOf(valve.value, settings)}. `}
          {settings.valveFlowMlH && describePowerNeeded(settings)}
        </AppText>
        <Hint testID='valve-flow'>{`The controller now reckons with ${flow} fully open.`}</Hint>
      </Card>
      <Card title='2. Run the valve'>
        <RunStep controllerId={controllerId} valve={valve.value} />
      </Card>
      <Card title='3. Enter what came out'>
        <ResultStep controllerId={controllerId} />
      </Card>
    </Page>
  )
}
