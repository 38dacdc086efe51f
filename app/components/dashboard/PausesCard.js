import CheckIcon from '@mdi/svg/svg/check.svg'
import CircleSmallIcon from '@mdi/svg/svg/circle-small.svg'
import PlayIcon from '@mdi/svg/svg/play.svg'
import { View } from 'react-native'
import { isRunning } from '../../../protocol/states'
import { formatSpan, formatTemperature } from '../../../protocol/wording/format'
import { listed } from '../../../protocol/wording/names'
import { mashStepOf, programOf } from '../../domain/stages'
import { useSnapshot } from '../../hooks/storeQueries'
import Card from '../core/Card'
import ListRow from '../core/ListRow'

function describePause({ tempC, holdMin, wait, waitAfter }, index) {
  const waits = [wait && 'before', waitAfter && 'after'].filter(Boolean)
  return {
    label: `Pause ${index + 1}`,
    detail: waits.length > 0 ? `Waits for you ${listed(waits)}` : null,
    value: `${formatTemperature(tempC)} for ${formatSpan(holdMin * 60)}`,
  }
}

function scheduleOf({ status, live }) {
  const program = status?.mode === 'mashing' && isRunning(status.state) && programOf(status)
  if (!program) return null
  const chilling = { label: 'Chilling', value: `to ${formatTemperature(program.chillC)}` }
  return { live, steps: [...program.pauses.map(describePause), chilling], present: mashStepOf(status, program) }
}

/** A running mash's pauses, and which it has reached. */
export default function PausesCard({ controllerId }) {
  const schedule = useSnapshot(controllerId, scheduleOf)
  if (!schedule) return null
  const { steps, present, live } = schedule
  const iconAt = index => (index < present ? CheckIcon : CircleSmallIcon)
  return (
    <Card dense testID='schedule'>
      <View>
        {steps.map((step, index) => (
          <ListRow
            key={step.label}
            {...step}
            icon={index === present ? PlayIcon : iconAt(index)}
            quiet={!live || index !== present}
          />
        ))}
      </View>
    </Card>
  )
}
