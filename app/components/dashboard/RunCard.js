import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { describeCause, describeNextStep, describeTimeLeft } from '../../domain/nextStep'
import { listStages } from '../../domain/stages'
import { useSnapshot } from '../../hooks/storeQueries'
import { colors, radii, space } from '../../style/tokens'
import AppText from '../core/AppText'
import Hint from '../core/Hint'
import StateBadge from './StateBadge'

const StageTrack = memo(function StageTrack({ names, index, live }) {
  return (
    <View role='list' aria-label='Stages' testID='stages' style={styles.track}>
      {names.map((name, at) => (
        <View key={at} role='listitem' aria-current={at === index ? 'step' : undefined} style={styles.stage}>
          <View style={[styles.bar, at <= index && styles.reached, at === index && live && styles.present]} />
          <AppText
            kind={at === index ? 'label' : 'caption'}
            color={at === index && live ? colors.ember : colors.quiet}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {name}
          </AppText>
        </View>
      ))}
    </View>
  )
})

function summaryOf(snapshot) {
  const { status, live } = snapshot
  if (!status) return { nextStep: 'Nothing has been heard from the controller yet.' }
  return {
    live,
    stages: listStages(status),
    left: live && describeTimeLeft(status),
    nextStep: describeNextStep(snapshot),
    cause: describeCause(status),
  }
}

function Summary({ controllerId }) {
  const { stages, left, nextStep, cause, live } = useSnapshot(controllerId, summaryOf)
  return (
    <View style={styles.summary}>
      {stages && <StageTrack {...stages} live={live} />}
      <View style={stages ? styles.programWords : styles.words}>
        <AppText testID='next-step'>
          {left && <AppText kind='strong'>{`${left}. `}</AppText>}
          {nextStep}
        </AppText>
        <Hint testID='cause'>{cause}</Hint>
      </View>
    </View>
  )
}

/** Is all well, how did it get here, and what happens next? */
export default function RunCard({ controllerId }) {
  return (
    <View style={styles.card}>
      <StateBadge controllerId={controllerId} />
      <Summary controllerId={controllerId} />
    </View>
  )
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, borderRadius: radii.card },
  summary: { paddingHorizontal: space.m, paddingVertical: space.s, gap: space.xs },
  track: { flexDirection: 'row', gap: 3, paddingTop: 2 },
  stage: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2 },
  bar: { alignSelf: 'stretch', height: 6, borderRadius: 3, backgroundColor: colors.rule },
  reached: { backgroundColor: colors.quiet },
  present: { backgroundColor: colors.ember },
  // Room for the usual lines, so that the controls below stay put as the words change.
  words: { minHeight: 40, justifyContent: 'center' },
  programWords: { minHeight: 60, justifyContent: 'center' },
})
