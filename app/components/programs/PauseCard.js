import DeleteOutlineIcon from '@mdi/svg/svg/delete-outline.svg'
import DotsVerticalIcon from '@mdi/svg/svg/dots-vertical.svg'
import TimerSandIcon from '@mdi/svg/svg/timer-sand.svg'
import { useState } from 'react'
import { useFormContext } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import { RANGES } from '../../../protocol/ranges'
import { space } from '../../style/tokens'
import ActionButton from '../core/ActionButton'
import Card from '../core/Card'
import Row from '../core/Row'
import Sheet from '../core/Sheet'
import SwitchRow from '../core/SwitchRow'
import FieldRow from '../forms/FieldRow'
import FormField from '../forms/FormField'

const WAITS = {
  wait: { label: 'Wait before it starts', detail: 'To add the grain' },
  waitAfter: { label: 'Wait after it ends', detail: 'To lift the grain' },
}

function PauseMenu({ title, choices, onClose }) {
  const choose = action => () => {
    onClose()
    action()
  }
  return (
    <Sheet title={title} onClose={onClose}>
      {choices.map(({ onPress, ...button }) => (
        <ActionButton key={button.label} {...button} onPress={choose(onPress)} />
      ))}
    </Sheet>
  )
}

/**
 * One pause of a mash. `waits` has those that it may have, by name: true or false for one that has its switch, and
 * undefined for one that is offered in the menu, with the `moves`.
 */
export default function PauseCard({ index, waits, moves, isHeld, onRemove }) {
  const { setValue } = useFormContext()
  const [isMenuOpen, setMenuOpen] = useState(false)
  const title = `Pause ${index + 1}`
  const path = key => `pauses.${index}.${key}`
  const field = (key, label) => ({ name: path(key), label, ariaLabel: `${title} ${label.toLowerCase()}` })
  const switches = Object.keys(waits).filter(key => waits[key] !== undefined)
  const waitsToAdd = Object.keys(waits)
    .filter(key => !switches.includes(key))
    .map(key => ({ label: WAITS[key].label, icon: TimerSandIcon, onPress: () => setValue(path(key), true) }))

  const button = (icon, action, onPress) => (
    <ActionButton kind='bare' iconOnly icon={icon} label={`${action} ${title.toLowerCase()}`} onPress={onPress} />
  )
  const buttons = (
    <Row style={styles.buttons}>
      {onRemove && button(DeleteOutlineIcon, 'Remove', onRemove)}
      {button(DotsVerticalIcon, 'Menu for', () => setMenuOpen(true))}
    </Row>
  )

  return (
    <Card role='group' aria-label={title} title={title} aside={buttons} style={styles.card}>
      <FieldRow least={120}>
        <FormField {...field('tempC', 'Temperature')} range={RANGES.pauseTempC} />
        <FormField
          {...field('holdMin', 'Hold time')}
          range={RANGES.holdMin}
          hint={isHeld ? 'The time so far counts' : undefined}
        />
      </FieldRow>
      {switches.map(key => (
        <SwitchRow key={key} {...WAITS[key]} value={waits[key]} onChange={on => setValue(path(key), on)} />
      ))}
      {isMenuOpen && <PauseMenu title={title} choices={[...waitsToAdd, ...moves]} onClose={() => setMenuOpen(false)} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.m, gap: space.s },
  buttons: { margin: -10, gap: 0 },
})
