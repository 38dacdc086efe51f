import { useEffect, useState } from 'react'
import { presentJar } from '../../domain/takeoff'
import { useSnapshot } from '../../hooks/storeQueries'
import useStageCommand from '../../hooks/useStageCommand'
import ActionButton from '../core/ActionButton'
import Hint from '../core/Hint'
import RadioGroup from '../core/RadioGroup'
import Sheet from '../core/Sheet'
import JarDetails, { FRACTION_OPTIONS } from './JarDetails'

function jarOf({ status }) {
  const { number, fraction, outlet } = presentJar(status.run) ?? {}
  // A rectification knows what comes next.
  return { number, fraction, outlet, asksFraction: status.mode !== 'rectification' }
}

/** Closes the present jar's record. It ends if another device does so first. */
export default function NextJarSheet({ controllerId, onClose }) {
  const jar = useSnapshot(controllerId, jarOf)
  const { send, reason, disabled } = useStageCommand(controllerId, 'next_jar')
  const [number] = useState(jar.number)
  const [fraction, setFraction] = useState(undefined)
  useEffect(() => {
    if (jar.number !== number) onClose()
  }, [jar.number, number, onClose])

  function start() {
    onClose()
    send({ jar: number, fraction })
  }

  return (
    <Sheet title={`Close jar ${number}`} onClose={onClose}>
      <JarDetails brief controllerId={controllerId} number={number} />
      {jar.asksFraction && (
        <RadioGroup
          label='The next jar is for'
          options={FRACTION_OPTIONS}
          value={fraction ?? jar.fraction}
          onChange={setFraction}
        />
      )}
      <Hint>{reason ?? `Put an empty jar under ${jar.outlet ? `valve ${jar.outlet}` : 'the spout'} first.`}</Hint>
      <ActionButton kind='accent' label='Start the next jar' disabled={disabled} onPress={start} />
    </Sheet>
  )
}
