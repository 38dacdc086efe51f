import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { outletOf, OUTLETS, PRODUCT_VALVES, SENSORS } from '../../../protocol/equipment'
import { formatPower, formatTemperature } from '../../../protocol/wording/format'
import { SENSOR_NAMES } from '../../../protocol/wording/names'
import { mashTargetC } from '../../domain/stages'
import { equipmentOf, hasValve, isFitted, SHORT_SENSOR_NAMES } from '../../domain/still'
import { useSnapshot } from '../../hooks/storeQueries'
import useScreenSize from '../../hooks/useScreenSize'
import { colors, space } from '../../style/tokens'
import AppText from '../core/AppText'
import Card from '../core/Card'
import FixedBox from '../core/FixedBox'
import Quantity from '../core/Quantity'
import StillDrawing, { DRAWING_ROWS, DRAWING_WIDTH, heightOf } from './StillDrawing'

const LABELS = { heater: 'Heater', target: 'Target' }
const TEST_IDS = { heater: 'power', target: 'target' }

function drawingOf({ status, settings }) {
  const isOpen = outlet => PRODUCT_VALVES.some(valve => status?.valves[valve] && outletOf(valve, settings) === outlet)
  const outlets = OUTLETS.filter(outlet => isFitted(status, `valve${outlet}`))
  const equipment = equipmentOf(status)
  return {
    equipment,
    probes: SENSORS.filter(sensor => isFitted(status, sensor)),
    outlets: Object.fromEntries(outlets.map(outlet => [outlet, isOpen(outlet)])),
    water: hasValve(status, 'cooling') ? status?.valves.cooling === true : undefined,
    heating: status?.powerPct > 0,
    collecting: equipment === 'pot' && (status.flowMlH ?? status.rateMlH) > 0,
  }
}

/** Null for a probe that is not fitted. */
function valueOf(name, { status, temperatures }) {
  if (name === 'heater') return formatPower(status?.powerPct)
  if (name === 'target') return formatTemperature(mashTargetC(status))
  return isFitted(status, name) ? formatTemperature(temperatures[name]) : null
}

const rowsOf = snapshot =>
  DRAWING_ROWS[equipmentOf(snapshot.status)].map(row => ({ ...row, value: valueOf(row.name, snapshot) }))

const ValueRow = memo(function ValueRow({ name, height, value, isLarge, isNarrow, live }) {
  const label = LABELS[name] ?? (isNarrow ? SHORT_SENSOR_NAMES : SENSOR_NAMES)[name]
  const largeKind = isNarrow ? 'readout' : 'display'
  return (
    <View style={[styles.row, { height }]}>
      {value && (
        <>
          <AppText kind='note' color={colors.quiet} numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.label}>
            {label}
          </AppText>
          <Quantity
            kind={isLarge ? largeKind : 'figure'}
            value={value}
            color={live ? colors.ink : colors.quiet}
            testID={TEST_IDS[name] ?? `temp-${name}`}
          />
        </>
      )}
    </View>
  )
})

function Values({ controllerId, live }) {
  const rows = useSnapshot(controllerId, rowsOf)
  const { isNarrow } = useScreenSize()
  return rows.map(row => <ValueRow key={row.name} {...row} isNarrow={isNarrow} live={live} />)
}

/** The equipment as a drawing, with each value beside its part. */
export default function StillCard({ controllerId, children }) {
  const { drawing, live } = useSnapshot(controllerId, snapshot => ({
    drawing: drawingOf(snapshot),
    live: snapshot.live,
  }))
  return (
    <Card dense testID={`equipment-${drawing.equipment}`}>
      <View style={styles.values}>
        <View style={[styles.drawing, !live && styles.stale]}>
          <StillDrawing {...drawing} />
        </View>
        <FixedBox style={{ height: heightOf(DRAWING_ROWS[drawing.equipment]) }}>
          <Values controllerId={controllerId} live={live} />
        </FixedBox>
      </View>
      {children && <View style={styles.below}>{children}</View>}
    </Card>
  )
}

const styles = StyleSheet.create({
  values: { paddingLeft: DRAWING_WIDTH + space.xs },
  drawing: { position: 'absolute', top: 0, bottom: 0, left: 0, width: DRAWING_WIDTH, heightOf },
  stale: { opacity: 0.4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  label: { flex: 1 },
  below: { paddingTop: space.s, borderTopWidth: 1, borderColor: colors.rule },
})
