import { useState } from 'react'
import { outletOf, VALVE_TEST_S } from '../../protocol/equipment'
import { RANGES } from '../../protocol/ranges'
import { formatRate, formatSpan } from '../../protocol/wording/format'
import OfflineNote from '../components/controllers/OfflineNote'
import ActionButton from '../components/core/ActionButton'
import AppText from '../components/core/AppText'
import Card from '../components/core/Card'
import Hint from '../components/core/Hint'
import Page from '../components/core/Page'
import Progress from '../components/core/Progress'
import { NumberEntry } from '../components/forms/NumberField'
import ProductValveChoice from '../components/manual/ProductValveChoice'
import TemperatureStrip from '../components/manual/TemperatureStrip'
import { useServices } from '../context/ServicesContext'
import { whyCannotTestValve } from '../domain/still'
import { useSnapshot } from '../hooks/storeQueries'
import useCommand from '../hooks/useCommand'
import useGoBack from '../hooks/useGoBack'
import useNumberDraft from '../hooks/useNumberDraft'

const TESTS_PER_HOUR = 3600 / VALVE_TEST_S
const { min, max } = RANGES.valveFlowMlH
const VOLUME_RANGE = { min: min / TESTS_PER_HOUR, max: max / TESTS_PER_HOUR, decimals: 1, unit: 'ml' }

/** Measures the flow of a fully open valve, on which every pulsed rate rests. */
export default function Calibration({ route }) {
  const { controllerId } = route.params
  const { notices } = useServices()
  const goBack = useGoBack()
  const [valve, setValve] = useState('heads')
  const { pending, send, reason } = useCommand(controllerId, 'test_valve', { valve })
  const shutting = useCommand(controllerId, 'set_valve', { valve, open: false })
  const saving = useCommand(controllerId, 'set_settings')
  const { test, settings, whyNotReady } = useSnapshot(controllerId, ({ status, settings, temperatures }) => ({
    test: status?.valveTest ?? null,
    settings,
    whyNotReady: status && whyCannotTestValve(status, temperatures),
  }))
  const volume = useNumberDraft({ value: null, range: VOLUME_RANGE })
  const testing = test?.done === false

  async function save(ml) {
    const valveFlowMlH = Math.round(ml * TESTS_PER_HOUR)
    const { status } = await saving.send({ ...settings, valveFlowMlH })
    if (status !== 'acked') return
    notices.toast(`Calibrated: the open valve passes ${formatRate(valveFlowMlH, settings.rateUnit)}.`)
    goBack()
  }

  return (
    <Page top={<TemperatureStrip controllerId={controllerId} />}>
      <OfflineNote controllerId={controllerId} />
      <Card title='1. Get ready'>
        <ProductValveChoice value={valve} disabled={testing} onChange={setValve} />
        <AppText>{`With the still boiling steadily, put an empty measuring cylinder under outlet ${outletOf(valve, settings)}.`}</AppText>
        <Hint testID='valve-flow'>{`The controller now reckons with ${formatRate(settings.valveFlowMlH, settings.rateUnit)} fully open.`}</Hint>
      </Card>
      <Card title='2. Run the valve'>
        {testing ? (
          <>
            <AppText kind='strong'>{`Fully open, ${formatSpan(test.leftS)} left`}</AppText>
            <Progress label='Time run' done={1 - test.leftS / VALVE_TEST_S} />
            <ActionButton
              label='Shut now'
              disabled={shutting.disabled}
              onPress={() => shutting.send({ valve: test.valve })}
            />
          </>
        ) : (
          <ActionButton
            kind={test ? 'plain' : 'accent'}
            label='Open for one minute'
            busy={pending !== null}
            disabled={Boolean(reason ?? whyNotReady)}
            onPress={() => send()}
          />
        )}
        <Hint>{reason ?? (!testing && whyNotReady)}</Hint>
      </Card>
      <Card title='3. Enter what came out'>
        <NumberEntry
          label='Measured volume'
          button='Save'
          draft={volume}
          busy={saving.pending !== null}
          disabled={!test?.done || reason !== null}
          hint={test?.done ? undefined : 'Available once the minute is over'}
          onSubmit={save}
        />
      </Card>
    </Page>
  )
}
