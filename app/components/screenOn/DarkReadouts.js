import { memo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { isRunning } from '../../../protocol/states'
import { formatDegrees, formatPower } from '../../../protocol/wording/format'
import { SENSOR_NAMES } from '../../../protocol/wording/names'
import { CONNECTIONS } from '../../domain/labels'
import { describeGoal, describeTimeLeft } from '../../domain/nextStep'
import { keySensors } from '../../domain/still'
import { describeRate, describeVolume } from '../../domain/takeoff'
import { describeLockProblem, describeWait, listWarnings } from '../../domain/warnings'
import { useColumn, usePairedController, useSnapshot } from '../../hooks/storeQueries'
import { colors, space } from '../../style/tokens'
import AppText from '../core/AppText'

/** The room that a readout such as "100.0" and its label take, in multiples of its font size. */
const READOUT = { width: 3, height: 1.4 }
const SMALLEST = 14

function describeHeater({ status, pid }) {
  const power = `Heater ${formatPower(status.powerPct)}`
  if (pid?.on) return [`PID: ${describeGoal(pid)}`, power]
  return pid || status.state !== 'manual' ? [power] : ['PID unknown', power]
}

function viewOf(snapshot) {
  const { status, temperatures, connection } = snapshot
  const rate = describeRate(snapshot)
  const volume = isRunning(status.state) && describeVolume(snapshot)
  const wait = describeWait(snapshot)
  const facts = [
    ...describeHeater(snapshot),
    status.rateMlH > 0 && !rate.warning && rate.value,
    volume && `${volume.label} ${volume.value}`,
    volume?.isMeasured && volume.note.replace('\n', ' '),
    wait?.deadline ?? describeTimeLeft(status),
  ]
  const warnings = [wait?.title, ...listWarnings(snapshot).map(({ title }) => title), rate.warning]
  return {
    connection: CONNECTIONS[connection].label,
    state: status.state,
    readouts: keySensors(status).map(sensor => [SENSOR_NAMES[sensor], formatDegrees(temperatures[sensor])]),
    facts,
    warnings,
  }
}

// The type already fills the screen, so the system's text size would only push it off.
const Line = memo(function Line({ size, color = colors.accent, ...rest }) {
  const style = { fontSize: size, lineHeight: Math.round(1.1 * size), textAlign: 'center' }
  return <AppText color={color} allowFontScaling={false} style={style} {...rest} />
})

/** In the largest type that fits, side by side if that makes it larger. */
function Temperatures({ readouts }) {
  const [{ width, height }, setRoom] = useState({ width: 0, height: 0 })
  const fit = (across, down) => Math.min(across / READOUT.width, down / READOUT.height, (down - 1.2 * SMALLEST) / 1.1)
  const stacked = fit(width, height / readouts.length)
  const abreast = fit(width / readouts.length, height)
  const size = Math.max(stacked, abreast, SMALLEST)
  return (
    <View style={styles.fill} onLayout={event => setRoom(event.nativeEvent.layout)}>
      <View style={[styles.readouts, abreast > stacked && styles.abreast]}>
        {readouts.map(([name, value]) => (
          <View key={name}>
            <Line size={Math.max(SMALLEST, size / 5)}>{`${name} °C`}</Line>
            <Line kind='display' size={size} color={colors.rule}>
              {value}
            </Line>
          </View>
        ))}
      </View>
    </View>
  )
}

export default function DarkReadouts({ controllerId, lock, box }) {
  const { name } = usePairedController(controllerId)
  const { connection, state, readouts, facts, warnings } = useSnapshot(controllerId, viewOf)
  const { reference, drift, delta } = useColumn(controllerId)
  const driftFact = reference && (delta ? `Drift ${drift} of ${delta}` : `Drift ${drift}`)
  const small = Math.max(SMALLEST, Math.min(box.width / 17, box.height / 24))
  const linesOf = (texts, color) =>
    texts.filter(Boolean).map((text, index) => (
      <Line key={index} kind='strong' size={small} color={color}>
        {text}
      </Line>
    ))

  return (
    <View style={styles.all}>
      <View>
        <Line size={small} numberOfLines={1}>{`${connection} · ${name}`}</Line>
        <Line kind='display' size={Math.min(box.width / 6, box.height / 8)} numberOfLines={1}>
          {state}
        </Line>
      </View>
      <View style={styles.lines}>{linesOf([...warnings, describeLockProblem(lock)], colors.cautionFill)}</View>
      <Temperatures readouts={readouts} />
      <View style={styles.lines}>{linesOf([...facts, driftFact], colors.rule)}</View>
      <Line kind='note' size={SMALLEST}>
        Touch to go back
      </Line>
    </View>
  )
}

const styles = StyleSheet.create({
  all: { flex: 1, gap: space.xs },
  fill: { flex: 1 },
  readouts: { ...StyleSheet.absoluteFillObject, alignItems: 'center', justifyContent: 'space-evenly' },
  abreast: { flexDirection: 'row' },
  lines: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.xl, rowGap: space.xs },
})
