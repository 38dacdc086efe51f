import { useState } from 'react'
import { outletOf, VALVE_TEST_S } from '../../protocol/equipment'
import { RANGES } from '../../protocol/ranges'
import OfflineNote from '../components/controllers/OfflineNote'
import ActionButton from '../components/core/ActionButton'
import Card from '../components/core/Card'
import Hint from '../components/core/Hint'
import Page from '../components/core/Page'
import Progress from '../components/core/Progress'
import Words from '../components/core/Words'
import NumberEntry from '../components/forms/NumberEntry'
import ProductValveChoice from '../components/manual/ProductValveChoice'
import TemperatureStrip from '../components/manual/TemperatureStrip'
import { useServices } from '../context/ServicesContext'
import { formatRate, formatSpan } from '../domain/format'
import { whyCannotTestValve } from '../domain/takeoff'
import useCommand from '../hooks/useCommand'
import useControl from '../hooks/useControl'
import useLeave from '../hooks/useLeave'
import useLive from '../hooks/useLive'
import useNumberDraft from '../hooks/useNumberDraft'

const TESTS_PER_HOUR = 3600 / VALVE_TEST_S
const { min, max } = RANGES.valveFlowMlH
const VOLUME_RANGE = { min: min / TESTS_PER_HOUR, max: max / TESTS_PER_HOUR, decimals: 1, unit: 'ml' }

/** Measures the flow of a fully open valve, on which every pulsed rate rests. */
export default function Calibration({ route }) {
  const { controllerId } = route.params
  const { notices } = useServices()
  const leave = useLeave()
  const [valve, setValve] = useState('heads')
  const { asked, send, reason } = useControl(controllerId, 'valve', `valve:${valve}`)
  const saving = useCommand(controllerId, 'set_settings')
  const { test, settings, obstacle } = useLive(controllerId, ({ status, settings, temperatures }) => ({
    test: status?.valveTest ?? null,
    settings,
    obstacle: status && whyCannotTestValve(status, temperatures),
  }))
  const volume = useNumberDraft({ value: null, range: VOLUME_RANGE })
  const testing = test?.done === false

  async function save(ml) {
    const valveFlowMlH = Math.round(ml * TESTS_PER_HOUR)
    const { status } = await send('set_settings', { ...settings, valveFlowMlH })
    if (status !== 'acked') return
    notices.toast(`Calibrated: the open valve passes ${formatRate(valveFlowMlH, settings.rateUnit)}.`)
    leave()
  }

  return (
    <Page top={<TemperatureStrip controllerId={controllerId} />}>
      <OfflineNote controllerId={controllerId} />
      <Card title='1. Get ready'>
        <ProductValveChoice value={valve} disabled={testing} onChange={setValve} />
        <Words>{`With the still boiling steadily, put an empty measuring cylinder under outlet ${outletOf(valve, settings)}.`}</Words>
        <Hint testID='valve-flow'>{`The controller now reckons with ${formatRate(settings.valveFlowMlH, settings.rateUnit)} fully open.`}</Hint>
      </Card>
      <Card title='2. Run the valve'>
        {testing ? (
          <>
            <Words kind='strong'>{`Fully open, ${formatSpan(test.leftS)} left`}</Words>
            <Progress label='Time run' done={1 - test.leftS / VALVE_TEST_S} />
            <ActionButton
              label='Shut now'
              disabled={reason !== null}
              onPress={() => send('set_valve', { valve: test.valve, open: false })}
            />
          </>
        ) : (
          <ActionButton
            kind={test ? 'plain' : 'accent'}
            label='Open for one minute'
            busy={asked !== null}
            disabled={Boolean(reason ?? obstacle)}
            onPress={() => send('test_valve', { valve })}
          />
        )}
        <Hint>{reason ?? (!testing && obstacle)}</Hint>
      </Card>
      <Card title='3. Enter what came out'>
        <NumberEntry
          label='Measured volume'
          button='Save'
          draft={volume}
          busy={saving.asked !== null}
          disabled={!test?.done || reason !== null}
          hint={test?.done ? undefined : 'Available once the minute is over'}
          onSubmit={save}
        />
      </Card>
    </Page>
  )
}
