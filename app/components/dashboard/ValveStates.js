import { StyleSheet, View } from 'react-native'
import { VALVES } from '../../../protocol/equipment'
import { describeValve, VALVE_NAMES } from '../../domain/words'
import useLive from '../../hooks/useLive'
import { colors, space } from '../../style/tokens'
import Icon from '../core/Icon'
import Row from '../core/Row'
import Words from '../core/Words'

const LEAK_WORDS = new Map([
  [true, 'Wet'],
  [false, 'Dry'],
])

const rowsOf = ({ status, settings }) => [
  ...VALVES.map(valve => {
    const open = status?.valves[valve] ?? null
    const icon = open ? 'valve-open' : 'valve-closed'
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
    icon: status?.leak ? 'water-alert' : 'water-off-outline',
    label: 'Leak sensor',
    value: LEAK_WORDS.get(status?.leak) ?? 'Unknown',
    on: status?.leak,
  },
]

export default function ValveStates({ controllerId }) {
  const rows = useLive(controllerId, rowsOf)
  const color = useLive(controllerId, ({ live }) => (live ? colors.ink : colors.quiet))
  return (
    <View style={styles.list}>
      {rows.map(({ id, icon, label, value, on }) => (
        <Row key={id}>
          <Icon name={icon} color={on ? color : colors.quiet} />
          <Words color={color} style={styles.label}>
            {label}
          </Words>
          <Words kind={on ? 'strong' : 'text'} color={on ? color : colors.quiet} testID={id} style={styles.value}>
            {value}
          </Words>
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
