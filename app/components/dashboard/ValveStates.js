import ValveClosedIcon from '@mdi/svg/svg/valve-closed.svg'
import ValveOpenIcon from '@mdi/svg/svg/valve-open.svg'
import WaterAlertIcon from '@mdi/svg/svg/water-alert.svg'
import WaterOffOutlineIcon from '@mdi/svg/svg/water-off-outline.svg'
import { StyleSheet, View } from 'react-native'
import { VALVES } from '../../../protocol/equipment'
import { VALVE_NAMES } from '../../../protocol/wording/names'
import { describeValve } from '../../domain/labels'
import { useSnapshot } from '../../hooks/storeQueries'
import { colors, space } from '../../style/tokens'
import AppText from '../core/AppText'
import Icon from '../core/Icon'
import Row from '../core/Row'

const LEAK_WORDS = new Map([
  [true, 'Wet'],
  [false, 'Dry'],
])

const rowsOf = ({ status, settings }) => [
  ...VALVES.map(valve => {
    const open = status?.valves[valve] ?? null
    const icon = open ? ValveOpenIcon : ValveClosedIcon
    return {
      id: `valve-${valve}`,
      icon,
      label: VALVE_NAMES[valve],
      value: describeValve(valve, open, settings),
      on: open,
    }
  }),
  {
    id: 'leak',
    icon: status?.leak ? WaterAlertIcon : WaterOffOutlineIcon,
    label: 'Leak sensor',
    value: LEAK_WORDS.get(status?.leak) ?? 'Unknown',
    on: status?.leak,
  },
]

export default function ValveStates({ controllerId }) {
  const rows = useSnapshot(controllerId, rowsOf)
  const color = useSnapshot(controllerId, ({ live }) => (live ? colors.ink : colors.quiet))
  return (
    <View style={styles.list}>
      {rows.map(({ id, icon, label, value, on }) => (
        <Row key={id}>
          <Icon source={icon} color={on ? color : colors.quiet} />
          <AppText color={color} style={styles.label}>
            {label}
          </AppText>
          <AppText kind={on ? 'strong' : 'text'} color={on ? color : colors.quiet} testID={id} style={styles.value}>
            {value}
          </AppText>
        </Row>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { gap: space.s, paddingTop: space.m, borderTopWidth: 1, borderColor: colors.rule },
  label: { flex: 1 },
  value: { flexShrink: 1, textAlign: 'right' },
})
