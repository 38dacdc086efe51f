import { StyleSheet, View } from 'react-native'
import { outletOf } from '../../../protocol/equipment'
import { VALVE_NAMES } from '../../../protocol/wording/names'
import { describeOpen, hasValve } from '../../domain/still'
import { useSnapshot } from '../../hooks/storeQueries'
import useValve from '../../hooks/useValve'
import { colors, radii, space, TOUCH_SIZE } from '../../style/tokens'
import AppText from '../core/AppText'
import Row from '../core/Row'
import Spinner from '../core/Spinner'
import Toggleable from '../core/Toggleable'

const IN_ORDER_OF_USE = ['cooling', 'heads', 'takeoff']

function ValveSwitch({ controllerId, valve, outlet }) {
  const { open, pending, disabled, toggle, confirmation } = useValve(controllerId, valve)
  const color = disabled ? colors.quiet : colors.ink
  return (
    <View style={styles.cell}>
      <Toggleable
        role='switch'
        aria-label={VALVE_NAMES[valve]}
        aria-busy={pending !== null}
        checked={open ?? 'mixed'}
        disabled={disabled}
        onPress={toggle}
        style={[styles.valve, open && styles.open, disabled && styles.disabled]}
      >
        <Row style={styles.state}>
          {open !== null && (
            <View style={[styles.track, open && styles.trackOn, disabled && styles.faded, pending && styles.hidden]}>
              <View style={styles.thumb} />
            </View>
          )}
          <AppText kind='strong' color={color} maxFontSizeMultiplier={1.2}>
            {describeOpen(open)}
          </AppText>
        </Row>
        <AppText kind='caption' color={color}>
          {outlet ? `${VALVE_NAMES[valve]} ${outlet}` : VALVE_NAMES[valve]}
        </AppText>
      </Toggleable>
      {pending && (
        <View style={styles.waiting}>
          <Spinner />
        </View>
      )}
      {confirmation}
    </View>
  )
}

const valvesOf = ({ status, settings }) =>
  IN_ORDER_OF_USE.filter(valve => hasValve(status, valve)).map(valve => ({
    valve,
    outlet: valve === 'cooling' ? null : outletOf(valve, settings),
  }))

/** A switch for each valve that is fitted. It moves only when the controller says that the valve has. */
export default function ValveSwitches({ controllerId }) {
  const valves = useSnapshot(controllerId, valvesOf)
  if (valves.length === 0) return null
  return (
    <View style={styles.row}>
      {valves.map(({ valve, outlet }) => (
        <ValveSwitch key={valve} controllerId={controllerId} valve={valve} outlet={outlet} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, marginBottom: 2 },
  cell: { flex: 1 },
  valve: {
    flexGrow: 1,
    minHeight: TOUCH_SIZE,
    padding: 6,
    gap: 2,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.field,
  },
  open: { backgroundColor: colors.accentWash, borderColor: colors.ember },
  disabled: { backgroundColor: colors.card, borderColor: colors.rule },
  state: { gap: space.xs },
  track: { width: 30, padding: 2, borderRadius: 9, backgroundColor: colors.quiet },
  trackOn: { backgroundColor: colors.ember, alignItems: 'flex-end' },
  thumb: { width: 14, height: 14, borderRadius: 7, backgroundColor: colors.page },
  faded: { opacity: 0.33 },
  hidden: { opacity: 0 },
  waiting: { position: 'absolute', top: 7, left: space.m, pointerEvents: 'none' },
})
