import { StyleSheet, View } from 'react-native'
import { Surface, Text } from 'react-native-paper'
import { OUTLETS, SENSORS } from '../../../protocol/equipment'
import { RANGES } from '../../../protocol/ranges'
import { RATE_UNITS } from '../../../protocol/settings'
import { RATE_UNIT } from '../../../protocol/wording/format'
import { SENSOR_NAMES } from '../../../protocol/wording/names'
import { colors, fonts, radii, space, textSizes } from '../../style/tokens'
import Hint from '../core/Hint'
import FormField, { FormRadioGroup } from '../forms/FormField'

const UNIT_OPTIONS = RATE_UNITS.map(value => ({ value, label: RATE_UNIT[value].label }))
const OUTLET_OPTIONS = OUTLETS.map(value => ({ value, label: `Valve ${value}` }))

function Section({ title, hint, children }) {
  return (
    <View>
      <Text role='heading' aria-level={2} style={styles.title}>
        {title}
      </Text>
      <Surface elevation={0} style={styles.fields}>
        {children}
        <Hint>{hint}</Hint>
      </Surface>
    </View>
  )
}

export default function SettingsFields({ control }) {
  return (
    <>
      <Section title='Take-off' hint='If both go the same way, you change the jar between them.'>
        <FormRadioGroup control={control} name='rateUnit' label='Rate unit' options={UNIT_OPTIONS} />
        <FormRadioGroup control={control} name='headsValve' label='Heads direction' options={OUTLET_OPTIONS} />
        <FormRadioGroup control={control} name='bodyValve' label='Body direction' options={OUTLET_OPTIONS} />
      </Section>
      <Section title='Electricity'>
        <FormField control={control} name='heaterPowerW' label='Heating element power' range={RANGES.heaterPowerW} />
      </Section>
      <Section title='Probe calibration' hint='Each offset is added to what its probe reads.'>
        {SENSORS.map(sensor => (
          <FormField
            key={sensor}
            control={control}
            name={`offsets.${sensor}`}
            label={`${SENSOR_NAMES[sensor]} offset`}
            range={RANGES.offsetC}
          />
        ))}
      </Section>
      <Section title='Alarm limits' hint='Above either one, the controller cuts the heater and shuts the take-off.'>
        <FormField control={control} name='boilerMaxC' label='Boiler maximum' range={RANGES.boilerMaxC} />
        <FormField control={control} name='ventMaxC' label='Vent condenser maximum' range={RANGES.ventMaxC} />
      </Section>
    </>
  )
}

const styles = StyleSheet.create({
  title: {
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    color: colors.quiet,
    fontFamily: fonts.bold,
    fontSize: textSizes.note,
  },
  fields: { backgroundColor: colors.card, borderRadius: radii.card, padding: space.l, gap: space.m },
})
