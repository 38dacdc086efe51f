import { StyleSheet, View } from 'react-native'
import { controlOf, isOffered } from '../../../protocol/commands'
import { formatRate } from '../../../protocol/wording/format'
import { keepsReferenceHere } from '../../domain/runActions'
import { hasDrift } from '../../domain/still'
import { describeRate, describeVolume } from '../../domain/takeoff'
import { useColumn, useSnapshot } from '../../hooks/storeQueries'
import useScreenSize from '../../hooks/useScreenSize'
import { colors, space } from '../../style/tokens'
import AppText from '../core/AppText'
import Meter from '../core/Meter'
import Asked from '../manual/Asked'

/** Cuts are made on how far the column has drifted from where it settled. */
function DriftMeter({ controllerId }) {
  const { reference, drift, delta, share, trend, stale } = useColumn(controllerId)
  const against = delta ? `Delta ${delta}` : `From ${reference}`
  const note = [reference ? against : 'No reference', trend].filter(Boolean).join('\n')
  return <Meter label='Drift' value={drift} share={share} note={note} quiet={stale} testID='column-drift' />
}

function rateOf(snapshot) {
  const pending = snapshot.pending[controlOf('set_rate')]
  const asked = pending && formatRate(pending.args.mlH, snapshot.settings.rateUnit)
  return { ...describeRate(snapshot), asked, live: snapshot.live }
}

export function RateMeter({ controllerId, testID = 'rate' }) {
  const { warning, asked, live, ...rate } = useSnapshot(controllerId, rateOf)
  const caution = warning && (
    <AppText kind='label' color={colors.caution} maxFontSizeMultiplier={1.2} testID={`${testID}-warning`}>
      {warning}
    </AppText>
  )
  return (
    <Meter {...rate} quiet={!live || Boolean(warning)} testID={testID}>
      {asked ? <Asked value={asked} testID={`${testID}-asked`} /> : caution}
    </Meter>
  )
}

function VolumeMeter({ controllerId }) {
  const { volume, live } = useSnapshot(controllerId, snapshot => ({
    volume: describeVolume(snapshot),
    live: snapshot.live,
  }))
  if (!volume) return null
  const { isMeasured, ...meter } = volume
  return <Meter {...meter} quiet={!live} testID={isMeasured ? 'measured' : 'volume'} />
}

/** A program on a controller that reports no reference would show a dash for the whole run. */
function canTellDrift({ status }) {
  if (!status || !hasDrift(status)) return hasDrift(status)
  return isOffered('set_reference', status) || keepsReferenceHere(status) || Number.isFinite(status.run?.referenceC)
}

/** Drift, rate and volume. There is room for their longest notes, so that no control below them moves. */
export default function TakeoffMeters({ controllerId }) {
  const showsDrift = useSnapshot(controllerId, canTellDrift)
  const { isNarrow } = useScreenSize()
  return (
    <View style={[styles.meters, isNarrow && styles.narrow]}>
      {showsDrift && <DriftMeter controllerId={controllerId} />}
      <RateMeter controllerId={controllerId} />
      <VolumeMeter controllerId={controllerId} />
    </View>
  )
}

const styles = StyleSheet.create({
  meters: { minHeight: 82, flexDirection: 'row', gap: space.m },
  narrow: { minHeight: 97, gap: space.xs },
})
