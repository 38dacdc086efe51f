import BottleTonicIcon from '@mdi/svg/svg/bottle-tonic.svg'
import BottleTonicOutlineIcon from '@mdi/svg/svg/bottle-tonic-outline.svg'
import { memo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { FRACTIONS } from '../../../protocol/equipment'
import { FRACTION_NAMES } from '../../../protocol/wording/names'
import { equipmentOf } from '../../domain/still'
import { describeStrength, formatCounted } from '../../domain/takeoff'
import { useCurrentRun } from '../../hooks/runQueries'
import { useSnapshot } from '../../hooks/storeQueries'
import ActionButton from '../core/ActionButton'
import Card from '../core/Card'
import Hint from '../core/Hint'
import ListRow from '../core/ListRow'
import Readout from '../core/Readout'
import Row from '../core/Row'
import Sheet from '../core/Sheet'
import JarDetails from './JarDetails'

const totalsOf = ({ status: { run }, live }) =>
  FRACTIONS.map(fraction => ({
    label: FRACTION_NAMES[fraction],
    value: formatCounted(run?.collectedMl?.[fraction], run?.estimated),
    stale: !live,
    testID: `collected-${fraction}`,
  }))

function Totals({ controllerId }) {
  return useSnapshot(controllerId, totalsOf).map(total => <Readout key={total.label} {...total} style={styles.total} />)
}

const jarsOf = ({ status: { run }, live }) =>
  (run?.jars ?? [])
    .map(({ number, fraction, ml, abv, toS }) => ({
      number,
      isFilling: toS === null,
      value: formatCounted(ml, run.estimated),
      contents: abv === null ? FRACTION_NAMES[fraction] : `${FRACTION_NAMES[fraction]}, about ${Math.round(abv)}% ABV`,
      quiet: !live,
    }))
    .reverse()

const JarRow = memo(function JarRow({ number, isFilling, contents, note, onOpen, ...row }) {
  const detail = note ? `${contents}\n${note}` : contents
  const icon = isFilling ? BottleTonicOutlineIcon : BottleTonicIcon
  return <ListRow icon={icon} label={`Jar ${number}`} detail={detail} onPress={() => onOpen(number)} {...row} />
})

function Jars({ controllerId }) {
  const jars = useSnapshot(controllerId, jarsOf)
  const notes = useCurrentRun(controllerId, run => run.jarNotes)
  const [openNumber, setOpenNumber] = useState(null)
  const close = () => setOpenNumber(null)
  if (jars.length === 0) return null
  return (
    <View testID='jars'>
      {jars.map(jar => (
        <JarRow key={jar.number} {...jar} note={notes?.[jar.number]} onOpen={setOpenNumber} />
      ))}
      {openNumber && (
        <Sheet title={`Jar ${openNumber}`} onClose={close}>
          <JarDetails controllerId={controllerId} number={openNumber} />
          <ActionButton kind='accent' label='OK' onPress={close} />
        </Sheet>
      )}
    </View>
  )
}

const runOf = ({ status }) =>
  status?.run?.collectedMl && equipmentOf(status) !== 'tun'
    ? { id: status.run.id, estimated: status.run.estimated, strength: describeStrength(status) }
    : null

/** What the run has collected, by fraction and by jar, for a controller that counts it. */
export default function JarsCard({ controllerId }) {
  const run = useSnapshot(controllerId, runOf)
  if (!run) return null
  return (
    <Card dense title='Collected' aside={<Hint>{run.estimated && 'Volumes are estimates'}</Hint>}>
      <Row wrap>
        <Totals controllerId={controllerId} />
      </Row>
      <Jars key={run.id} controllerId={controllerId} />
      <Hint testID='strength'>{run.strength}</Hint>
    </Card>
  )
}

const styles = StyleSheet.create({
  total: { flexGrow: 1, minWidth: '28%' },
})
