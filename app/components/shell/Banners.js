import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { isWaitOrWarning } from '../../api/attention/liveItems'
import { useAttention, useNotices, usePairedControllers } from '../../hooks/storeQueries'
import { colors, space } from '../../style/tokens'
import NoticeList from '../alarm/NoticeList'
import SoundPrompt from '../alarm/SoundPrompt'
import AppText from '../core/AppText'

function NoNetwork() {
  return (
    <View role='alert' style={styles.strip}>
      <AppText kind='strong'>No network</AppText>
      <AppText kind='note'>Stored runs can still be viewed.</AppText>
    </View>
  )
}

/**
 * What holds on every screen, the gravest first. It leaves out the alarm of `alarmId`, which fills the screen, and the
 * waits and warnings of `inViewId`, whose screen shows them. `inView` collects whatever can be read now.
 */
export default function Banners({ alarmId, inViewId, inView, onShow }) {
  const all = useAttention()
  const network = useNotices(notices => notices.network)
  const anyPaired = usePairedControllers(paired => paired.length > 0)

  const isOnScreen = item =>
    item.kind === 'alarm' ? item.controllerId === alarmId : isWaitOrWarning(item) && item.controllerId === inViewId
  const items = all.filter(item => !isOnScreen(item))
  useEffect(() => inView('screen', all.filter(isOnScreen)))

  return (
    <>
      {/* By its key, an open list folds to make room for an alarm. */}
      {items.length > 0 && (
        <NoticeList key={alarmId} items={items} onShow={onShow} onInView={shown => inView('list', shown)} />
      )}
      {!network && <NoNetwork />}
      {anyPaired && <SoundPrompt />}
    </>
  )
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: space.s,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    backgroundColor: colors.cautionWash,
  },
})
