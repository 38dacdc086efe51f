import { StyleSheet, View } from 'react-native'
import { Surface, Text } from 'react-native-paper'
import { OUTLETS } from '../../../protocol/equipment'
import { RANGES } from '../../../protocol/ranges'
import { RATE_UNITS } from '../../../protocol/settings'
import { RATE_UNIT } from '../../../protocol/wording/format'
import { SENSOR_NAMES } from '../../../protocol/wording/names'
import { colors, fonts, radii, space, textSizes } from '../../style/tokens'
import Hint from '../core/Hint'
import FormField, { FormRadioGroup } from '../forms/FormField'

const UNIT_OPTIONS = RATE_UNITS.map(value => ({ value, label: RATE_UNIT[value].label }))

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

function TakeoffFields({ outlets, hasDirections }) {
  const options = OUTLETS.map(value => ({
    value,
    label: outlets.includes(value) ? `Valve ${value}` : `Valve ${value} (not fitted)`,
  }))
  return (
    <Section title='Take-off' hint={hasDirections && 'If both go the same way, you change the jar between them.'}>
      <FormRadioGroup name='rateUnit' label='Rate unit' options={UNIT_OPTIONS} />
      {hasDirections && <FormRadioGroup name='headsValve' label='Heads direction' options={options} />}
      {hasDirections && <FormRadioGroup name='bodyValve' label='Body direction' options={options} />}
    </Section>
  )
}

/** `layout` comes from `settingsLayoutOf`. */
export default function SettingsFields({ layout }) {
  const { sensors, outlets, hasDirections, hasRate, hasBoilerLimit, hasBoilingPoint, boilingPointHint } = layout
  const hasVent = sensors.includes('vent')
  return (
    <>
      {hasRate && <TakeoffFields outlets={outlets} hasDirections={hasDirections} />}
      <Section title='Electricity'>
        <FormField name='heaterPowerW' label='Heating element power' range={RANGES.heaterPowerW} />
      </Section>
      {(hasBoilerLimit || hasVent) && (
        <Section title='Alarm limits' hint='Above a limit, the controller cuts the heater and shuts the take-off.'>
          {hasBoilerLimit && <FormField name='boilerMaxC' label='Boiler maximum' range={RANGES.boilerMaxC} />}
          {hasVent && <FormField name='ventMaxC' label='Vent condenser maximum' range={RANGES.ventMaxC} />}
        </Section>
      )}
      {hasBoilingPoint && (
        <Section title='Altitude'>
          <FormField
            name='waterBoilsC'
            label='Boiling point of water'
            range={RANGES.waterBoilsC}
            placeholder='Automatic'
            hint={boilingPointHint}
          />
        </Section>
      )}
      {sensors.length > 0 && (
        <Section title='Probe calibration' hint='Each offset is added to what its probe reads.'>
          {sensors.map(sensor => (
            <FormField
              key={sensor}
              name={`offsets.${sensor}`}
              label={`${SENSOR_NAMES[sensor]} offset`}
              range={RANGES.offsetC}
            />
          ))}
        </Section>
      )}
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
