import CloseIcon from '@mdi/svg/svg/close.svg'
import { StyleSheet } from 'react-native'
import { capitalised } from '../../../protocol/wording/names'
import { isWaitOrWarning } from '../../api/attention/liveItems'
import { useServices } from '../../context/ServicesContext'
import { describeTime } from '../../domain/labels'
import { space } from '../../style/tokens'
import ActionButton from '../core/ActionButton'
import Note from '../core/Note'

function Answer({ item, onShow }) {
  const { attention, notices } = useServices()
  const { id, kind, dismissible } = item
  if (kind === 'test') return <ActionButton label='Silence' onPress={() => attention.acknowledge(id)} />
  if (kind === 'stop') return null
  if (!dismissible) return <ActionButton label='Show' ariaLabel={`Show ${kind}`} onPress={() => onShow(item)} />
  return (
    <ActionButton
      kind={item.tone === 'alarm' ? 'plain' : 'bare'}
      iconOnly
      icon={CloseIcon}
      label='Dismiss'
      onPress={() => notices.dismiss(id)}
    />
  )
}

/** One item of `attention`, with its time. When `isBrief`, one that has a screen of its own leaves the rest to that. */
export default function Notice({ item, isBrief, onShow, style, ...rest }) {
  const { kind, tone, title, body, at, dismissible } = item
  const hasBody = kind !== 'alarm' && !(isBrief && isWaitOrWarning(item))
  const text = [hasBody && body, `${capitalised(describeTime(at))}.`].filter(Boolean).join(' ')
  return (
    <Note
      testID={dismissible ? 'announcement' : `notice-${kind}`}
      tone={tone}
      title={title}
      aside={<Answer item={item} onShow={onShow} />}
      style={[styles.note, style]}
      {...rest}
    >
      {text}
    </Note>
  )
}

const styles = StyleSheet.create({
  note: { paddingVertical: space.xs, paddingRight: space.xs, justifyContent: 'center' },
})
