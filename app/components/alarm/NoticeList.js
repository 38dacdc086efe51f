import ChevronDownIcon from '@mdi/svg/svg/chevron-down.svg'
import ChevronUpIcon from '@mdi/svg/svg/chevron-up.svg'
import { useEffect, useState } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { isWaitOrWarning } from '../../api/attention/liveItems'
import { useServices } from '../../context/ServicesContext'
import { useGuardedChange } from '../../context/TapGuardContext'
import useScreenSize from '../../hooks/useScreenSize'
import { colors, radii, space, TOUCH_SIZE, widths } from '../../style/tokens'
import AppText from '../core/AppText'
import Icon from '../core/Icon'
import Tappable from '../core/Tappable'
import Notice from './Notice'

// Of the window's height.
const OPEN_SHARE = 0.35

const needsPerson = item => item.tone === 'alarm' || item.kind === 'contact' || isWaitOrWarning(item)

/** Unless it is compact it names the next gravest, so that two things which need a person are both in view. */
function FoldButton({ rest, isOpen, isCompact, onPress }) {
  const count = `${rest.length} more`
  const label = isOpen ? 'Show fewer' : `${count}: ${rest[0].title}`
  const isCalling = !isOpen && rest.some(({ tone, sound, seen }) => tone === 'alarm' || (sound && !seen))
  return (
    <Tappable
      role='button'
      aria-label={label}
      aria-expanded={isOpen}
      testID='more-notices'
      onPress={onPress}
      style={[styles.fold, isCompact && styles.compact, isCalling && styles.calling]}
    >
      <Icon source={isOpen ? ChevronDownIcon : ChevronUpIcon} color={colors.ink} />
      <AppText kind={isCompact ? 'label' : 'note'} numberOfLines={2} style={styles.foldText}>
        {isCompact ? count : label}
      </AppText>
    </Tappable>
  )
}

/** The gravest of `items` stays in view, and the rest fold away. `onInView` hears which can be read now. */
export default function NoticeList({ items: [gravest, ...rest], onShow, onInView }) {
  const { attention } = useServices()
  const { height } = useWindowDimensions()
  const { isSideways } = useScreenSize()
  const [isOpen, setOpen] = useState(false)
  if (isOpen && rest.length === 0) setOpen(false)
  useGuardedChange(gravest.id)

  useEffect(() => {
    onInView(isOpen ? [gravest, ...rest] : [gravest])
    return () => onInView([])
  })

  function toggle() {
    if (!isOpen) rest.filter(({ sound }) => sound !== 'siren').forEach(({ id }) => attention.acknowledge(id))
    setOpen(!isOpen)
  }

  function show(item) {
    setOpen(false)
    onShow(item)
  }

  const isOneRow = isSideways || !rest.some(needsPerson)
  const fold = rest.length > 0 && <FoldButton rest={rest} isOpen={isOpen} isCompact={isOneRow} onPress={toggle} />
  return (
    <View style={styles.list}>
      <View style={isOneRow && styles.beside}>
        <Notice
          key={gravest.id}
          role='alert'
          item={gravest}
          isBrief={!isOpen}
          onShow={show}
          style={isOneRow && styles.fill}
        />
        {isOneRow && fold}
      </View>
      {isOpen && (
        <ScrollView
          role='region'
          aria-label='More notices'
          tabIndex={0}
          style={[styles.scroller, { maxHeight: height * OPEN_SHARE }]}
          contentContainerStyle={styles.rest}
        >
          {rest.map(item => (
            <Notice key={item.id} item={item} onShow={show} />
          ))}
        </ScrollView>
      )}
      {!isOneRow && fold}
    </View>
  )
}

const styles = StyleSheet.create({
  list: {
    flexShrink: 1,
    overflow: 'hidden',
    width: '100%',
    maxWidth: widths.column,
    alignSelf: 'center',
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    gap: space.xs,
  },
  beside: { flexDirection: 'row', gap: space.xs },
  fill: { flex: 1 },
  scroller: { flexGrow: 0 },
  rest: { gap: space.xs },
  fold: {
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.m,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    borderRadius: radii.button,
    backgroundColor: colors.page,
  },
  compact: { flexDirection: 'column', justifyContent: 'center', paddingHorizontal: space.s, gap: 0 },
  calling: { backgroundColor: colors.cautionFill },
  foldText: { flexShrink: 1 },
})
