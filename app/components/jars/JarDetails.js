import { View } from 'react-native'
import { FRACTIONS } from '../../../protocol/equipment'
import { FRACTION_NAMES } from '../../../protocol/wording/names'
import { formatCounted, jarFacts } from '../../domain/takeoff'
import { useSnapshot } from '../../hooks/storeQueries'
import useCommand from '../../hooks/useCommand'
import ListRow from '../core/ListRow'
import RadioGroup from '../core/RadioGroup'
import JarNote from './JarNote'

export const FRACTION_OPTIONS = FRACTIONS.map(value => ({ value, label: FRACTION_NAMES[value] }))

/** A jar's record, with the user's fraction and note. With `brief`, only its volume is listed. */
export default function JarDetails({ controllerId, number, brief }) {
  const { jar, runId, estimated } = useSnapshot(controllerId, ({ status: { run } }) => ({
    jar: run?.jars.find(each => each.number === number),
    runId: run?.id,
    estimated: run?.estimated,
  }))
  const { send, pending, disabled } = useCommand(controllerId, 'set_fraction', { jar: number, runId })
  if (!jar) return null

  const volume = [estimated ? 'Estimated volume' : 'Volume', formatCounted(jar.ml, estimated)]
  return (
    <>
      <View>
        {[volume, ...(brief ? [] : jarFacts(jar))].map(([label, value]) => (
          <ListRow key={label} label={label} value={value} />
        ))}
      </View>
      <RadioGroup
        label={`Jar ${number} holds`}
        options={FRACTION_OPTIONS}
        value={jar.fraction}
        disabled={disabled || pending !== null}
        onChange={fraction => send({ fraction })}
      />
      <JarNote controllerId={controllerId} number={number} />
    </>
  )
}
