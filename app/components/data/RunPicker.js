import CheckIcon from '@mdi/svg/svg/check.svg'
import ChevronDownIcon from '@mdi/svg/svg/chevron-down.svg'
import { memo, useState } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { modeName } from '../../domain/labels'
import { runOutcome, runStartTime, runTitle } from '../../domain/runLabels'
import { colors, radii, space, TOUCH_SIZE } from '../../style/tokens'
import AppText from '../core/AppText'
import Icon from '../core/Icon'
import Sheet from '../core/Sheet'
import Toggleable from '../core/Toggleable'

const summaryOf = run => (
  <View style={styles.text}>
    <AppText kind='strong'>{modeName(run.mode)}</AppText>
    <AppText kind='note'>
      {runStartTime(run)} · {runOutcome(run)}
    </AppText>
  </View>
)

export default memo(function RunPicker({ runs, chosen, onChoose }) {
  const [open, setOpen] = useState(false)
  const choose = id => {
    setOpen(false)
    onChoose(id)
  }
  return (
    <>
      <Pressable
        role='button'
        testID='run-picker'
        aria-label={`Choose a run: ${runTitle(chosen)}`}
        aria-expanded={open}
        onPress={() => setOpen(true)}
        style={({ pressed }) => [styles.row, styles.field, pressed && styles.chosen]}
      >
        {summaryOf(chosen)}
        <Icon source={ChevronDownIcon} />
      </Pressable>
      {open && (
        <Sheet title='Stored runs' onClose={() => setOpen(false)}>
          <View role='radiogroup' aria-label='Stored runs'>
            {runs.map(run => (
              <Toggleable
                key={run.id}
                role='radio'
                checked={run.id === chosen.id}
                onPress={() => choose(run.id)}
                style={[styles.row, run.id === chosen.id && styles.chosen]}
              >
                {summaryOf(run)}
                {run.id === chosen.id && <Icon source={CheckIcon} />}
              </Toggleable>
            ))}
          </View>
        </Sheet>
      )}
    </>
  )
})

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radii.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
  },
  field: { borderWidth: 1, borderColor: colors.quiet, backgroundColor: colors.field },
  chosen: { backgroundColor: colors.accentWash },
  text: { flex: 1, gap: 2 },
})
