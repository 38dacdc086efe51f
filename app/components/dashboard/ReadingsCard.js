import { View } from 'react-native'
import { SENSORS, VALVES } from '../../../protocol/equipment'
import { formatEnergy, formatTemperature, NO_VALUE } from '../../../protocol/wording/format'
import { SENSOR_NAMES, VALVE_NAMES } from '../../../protocol/wording/names'
import { describeValve, equipmentOf, hasProductValve, hasValve, isFitted } from '../../domain/still'
import { describeRate } from '../../domain/takeoff'
import { useCurrentRun } from '../../hooks/runQueries'
import { useSnapshot } from '../../hooks/storeQueries'
import Card from '../core/Card'
import ListRow from '../core/ListRow'
import { DRAWING_ROWS } from '../still/StillDrawing'

const LEAK_WORDS = new Map([
  [true, 'Wet'],
  [false, 'Dry'],
])

function rowsOf(snapshot, showsRate) {
  const { status, temperatures, settings, live } = snapshot
  const isDrawn = sensor => DRAWING_ROWS[equipmentOf(status)].some(({ name }) => name === sensor)
  const rows = []
  const add = (testID, label, value, detail) => rows.push({ testID, label, value, detail, quiet: !live })

  if (showsRate && hasProductValve(status)) {
    const { label, value, warning } = describeRate(snapshot)
    add('rate', label, value, warning)
  }
  for (const sensor of SENSORS.filter(each => isFitted(status, each) && !isDrawn(each))) {
    add(`temp-${sensor}`, SENSOR_NAMES[sensor], formatTemperature(temperatures[sensor]))
  }
  for (const valve of VALVES.filter(each => hasValve(status, each))) {
    add(`valve-${valve}`, VALVE_NAMES[valve], describeValve(valve, status?.valves[valve] ?? null, settings))
  }
  if (isFitted(status, 'leak')) add('leak', 'Leak sensor', LEAK_WORDS.get(status?.leak) ?? 'Unknown')
  if (status?.pressureHPa) add('pressure', 'Air pressure', `${Math.round(status.pressureHPa)} hPa`)
  return rows
}

function Energy({ controllerId }) {
  const live = useSnapshot(controllerId, snapshot => snapshot.live)
  const energy = useCurrentRun(controllerId, run => formatEnergy(run.energyKWh)) ?? NO_VALUE
  return <ListRow label='Energy this run' value={energy} quiet={!live} testID='energy' />
}

function Rows({ controllerId, showsRate }) {
  const rows = useSnapshot(controllerId, snapshot => rowsOf(snapshot, showsRate))
  return rows.map(row => <ListRow key={row.testID} {...row} />)
}

/** Whatever is fitted and is not shown beside the drawing. */
export default function ReadingsCard({ controllerId, showsRate }) {
  return (
    <Card dense>
      <View>
        <Energy controllerId={controllerId} />
        <Rows controllerId={controllerId} showsRate={showsRate} />
      </View>
    </Card>
  )
}
