import ArrowDownIcon from '@mdi/svg/svg/arrow-down.svg'
import ArrowUpIcon from '@mdi/svg/svg/arrow-up.svg'
import PlusIcon from '@mdi/svg/svg/plus.svg'
import { useFieldArray, useWatch } from 'react-hook-form'
import { MAX_PAUSES } from '../../../protocol/programs'
import { RANGES } from '../../../protocol/ranges'
import { isBeforeBoil, isBoil, NEW_PAUSE, pauseBefore } from '../../domain/programForm'
import ActionButton from '../core/ActionButton'
import Card from '../core/Card'
import Hint from '../core/Hint'
import ListRow from '../core/ListRow'
import FormField from '../forms/FormField'
import PauseCard from './PauseCard'
import PowerField from './PowerField'

const UNFOCUSED = { shouldFocus: false }

function Pauses({ pauses, setup, progress: { past, pausesDone, heldPause } }) {
  const { fields, append, insert, move, remove } = useFieldArray({ name: 'pauses' })
  const isFull = fields.length >= MAX_PAUSES

  function waitsOf(index, isHeld) {
    if (!setup.hasWaits) return {}
    const { wait, waitAfter = isBeforeBoil(pauses, index, setup) || undefined } = pauses[index] ?? {}
    return isHeld ? { waitAfter } : { wait, waitAfter }
  }

  const movesOf = index => [
    {
      label: 'Insert a pause before it',
      icon: PlusIcon,
      disabled: isFull,
      onPress: () => insert(index, pauseBefore(pauses, index), UNFOCUSED),
    },
    { label: 'Move up', icon: ArrowUpIcon, disabled: index === pausesDone, onPress: () => move(index, index - 1) },
    {
      label: 'Move down',
      icon: ArrowDownIcon,
      disabled: index === fields.length - 1,
      onPress: () => move(index, index + 1),
    },
  ]

  function cardOf({ id, number }, index) {
    if (index < pausesDone) return null
    const isHeld = heldPause !== undefined && number === heldPause
    return (
      <PauseCard
        key={id}
        index={index}
        waits={waitsOf(index, isHeld)}
        moves={movesOf(index)}
        isHeld={isHeld}
        onRemove={fields.length > 1 ? () => remove(index) : undefined}
      />
    )
  }

  return (
    <>
      {pausesDone > 0 && (
        <Card>
          {pauses.slice(0, pausesDone).map(({ tempC, holdMin }, index) => (
            <ListRow key={index} quiet label={`Pause ${index + 1}`} value={`${tempC} °C for ${holdMin} min`} />
          ))}
        </Card>
      )}
      {fields.map(cardOf)}
      {!past.includes('pauses') && (
        <>
          <ActionButton
            icon={PlusIcon}
            label='Add pause'
            disabled={isFull}
            onPress={() => append(NEW_PAUSE, UNFOCUSED)}
          />
          <Hint>{isFull && `A mash has at most ${MAX_PAUSES} pauses.`}</Hint>
        </>
      )}
    </>
  )
}

export default function MashingFields({ field, setup, progress }) {
  const { settings, hasOptions } = setup
  const pauses = useWatch({ name: 'pauses' })
  return (
    <>
      <Pauses pauses={pauses} setup={setup} progress={progress} />
      <Card>
        <FormField {...field('chillC')} label='Chiller target' range={RANGES.chillC} />
        {hasOptions && (
          <PowerField
            {...field('rampPowerPct')}
            label='Ramp power'
            settings={settings}
            placeholder='Full'
            whenEmpty='The most that it heats with. Lower it if the mash scorches'
          />
        )}
        {hasOptions && pauses.some(pause => isBoil(pause, setup)) && (
          <PowerField
            {...field('boilPowerPct')}
            label='Boil power'
            settings={settings}
            placeholder='Automatic'
            whenEmpty='Enough for a rolling boil, judged by how the kettle heated'
          />
        )}
      </Card>
    </>
  )
}
