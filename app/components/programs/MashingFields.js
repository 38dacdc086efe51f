import DeleteOutlineIcon from '@mdi/svg/svg/delete-outline.svg'
import PlusIcon from '@mdi/svg/svg/plus.svg'
import { useFieldArray } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import { MAX_PAUSES } from '../../../protocol/programs'
import { RANGES } from '../../../protocol/ranges'
import ActionButton from '../core/ActionButton'
import Card from '../core/Card'
import Hint from '../core/Hint'
import Row from '../core/Row'
import FormField from '../forms/FormField'

// Mash-out, which is what usually follows.
const NEW_PAUSE = { tempC: '78', holdMin: '10' }

export default function MashingFields({ control }) {
  const { fields, append, remove } = useFieldArray({ control, name: 'pauses' })
  const full = fields.length >= MAX_PAUSES

  return (
    <>
      {fields.map(({ id }, index) => {
        const title = `Pause ${index + 1}`
        const field = (key, label, range) => (
          <FormField
            control={control}
            name={`pauses.${index}.${key}`}
            label={label}
            ariaLabel={`${title} ${label.toLowerCase()}`}
            range={range}
            style={styles.field}
          />
        )
        const removal = fields.length > 1 && (
          <ActionButton
            kind='bare'
            iconOnly
            icon={DeleteOutlineIcon}
            label={`Remove ${title.toLowerCase()}`}
            onPress={() => remove(index)}
            style={styles.remove}
          />
        )
        return (
          <Card key={id} title={title} aside={removal}>
            <Row style={styles.fields}>
              {field('tempC', 'Temperature', RANGES.pauseTempC)}
              {field('holdMin', 'Hold time', RANGES.holdMin)}
            </Row>
          </Card>
        )
      })}
      <ActionButton
        icon={PlusIcon}
        label='Add pause'
        disabled={full}
        onPress={() => append(NEW_PAUSE, { shouldFocus: false })}
      />
      <Hint>{full && `A mash has at most ${MAX_PAUSES} pauses.`}</Hint>
      <Card>
        <FormField control={control} name='chillC' label='Chiller target' range={RANGES.chillC} />
      </Card>
    </>
  )
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  field: { flex: 1 },
  remove: { margin: -10 },
})
