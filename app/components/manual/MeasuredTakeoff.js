import { useState } from 'react'
import { RANGES } from '../../../protocol/ranges'
import useControl from '../../hooks/useControl'
import useLive from '../../hooks/useLive'
import useNumberDraft from '../../hooks/useNumberDraft'
import useValveGuard from '../../hooks/useValveGuard'
import Card from '../core/Card'
import Hint from '../core/Hint'
import NumberEntry from '../forms/NumberEntry'
import MeasuredProgress from './MeasuredProgress'
import ProductValveChoice from './ProductValveChoice'

const FIRST_VOLUME_ML = 300

/** "Take this much, then shut." The controller counts, so it holds with the phone off. */
export default function MeasuredTakeoff({ controllerId }) {
  const [volumeMl, setVolumeMl] = useState(FIRST_VOLUME_ML)
  const [chosen, setChosen] = useState(null)
  const { taking, suggested } = useLive(controllerId, ({ status }) => ({
    taking: status?.measured?.done === false,
    suggested: status?.valves.takeoff ? 'takeoff' : 'heads',
  }))
  const valve = chosen ?? suggested
  const { asked, reason, disabled } = useControl(controllerId, 'valve', `valve:${valve}`)
  const { work, question } = useValveGuard(controllerId)
  const draft = useNumberDraft({ value: volumeMl, range: RANGES.stopAfterMl })

  function take(stopAfterMl) {
    setVolumeMl(stopAfterMl)
    setChosen(valve)
    work({ valve, open: true, stopAfterMl })
  }

  return (
    <Card title='Measured take-off'>
      <MeasuredProgress
        controllerId={controllerId}
        disabled={disabled}
        onShut={name => work({ valve: name, open: false })}
      />
      {!taking && (
        <>
          <ProductValveChoice value={valve} disabled={disabled} onChange={setChosen} />
          <NumberEntry
            label='Volume'
            button='Take, then shut'
            draft={draft}
            busy={Boolean(asked?.args.stopAfterMl)}
            disabled={disabled}
            onSubmit={take}
          />
        </>
      )}
      <Hint>{reason ?? 'The controller shuts the valve itself, even with this device off.'}</Hint>
      {question}
    </Card>
  )
}
