import { memo, useState } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { modeName } from '../../domain/words'
import { colors, radii, space, TOUCH_SIZE } from '../../style/tokens'
import Icon from '../core/Icon'
import Sheet from '../core/Sheet'
import Toggleable from '../core/Toggleable'
import Words from '../core/Words'
import { outcomeOf, startOf, titleOf } from './runWords'

const summaryOf = run => (
  <View style={styles.words}>
    <Words kind='strong'>{modeName(run.mode)}</Words>
    <Words kind='note'>
      {startOf(run)} · {outcomeOf(run)}
    </Words>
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
        aria-label={`Choose a run: ${titleOf(chosen)}`}
        aria-expanded={open}
        onPress={() => setOpen(true)}
        style={({ pressed }) => [styles.row, styles.field, pressed && styles.chosen]}
      >
        {summaryOf(chosen)}
        <Icon name='chevron-down' />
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
                {run.id === chosen.id && <Icon name='check' />}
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
  words: { flex: 1, gap: 2 },
})
