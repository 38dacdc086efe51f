import { describeCondition } from '../../protocol/wording/index.js'
import { describeAlarm, describeStop, describeTime } from './labels.js'

/** One of the `causes` of a snapshot's alarm, as `{title, facts, advice}`. The facts are its time and what tripped it. */
export function describeCause({ kind, probe, figures, detail, at, isLate }, { settings, latchedStop }) {
  const plain = describeAlarm({ kind, probe })
  const time = isLate ? `It was first heard of ${describeTime(at)}.` : `It began ${describeTime(at)}.`
  if (kind === 'manual' && latchedStop) {
    return {
      ...plain,
      facts: describeStop({ ...latchedStop, pressedAt: latchedStop.pressedAt ?? (isLate ? null : at) }),
    }
  }
  if (!figures && !detail) return { ...plain, facts: time }
  const { title, text, advice } = describeCondition({ code: kind, figures: figures ?? {}, detail }, settings)
  return { title, facts: figures && text ? `${time} ${text}` : time, advice: advice || plain.advice }
}
