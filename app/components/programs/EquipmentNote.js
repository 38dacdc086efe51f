import { missingProtections } from '../../../protocol/programs'
import { describeRefusal } from '../../../protocol/wording/index'
import { capitalised } from '../../../protocol/wording/names'
import { PROTECTION_WORDS } from '../../../protocol/wording/refusals'
import { modeName } from '../../domain/labels'
import { spareOutlet } from '../../domain/settingsForm'
import Note from '../core/Note'

/** Says why the equipment cannot run this mode, given that `refusal`, or else which protections it lacks. */
export default function EquipmentNote({ mode, fitted, settings, refusal }) {
  const spare = mode === 'rectification' && spareOutlet(fitted, settings)
  const advice = spare && `Choose valve ${spare} for both directions in Settings.`
  if (refusal) {
    return (
      <Note tone='caution' title={`${modeName(mode)} cannot run here`}>
        {[`${capitalised(describeRefusal(refusal, settings))}.`, advice].filter(Boolean).join(' ')}
      </Note>
    )
  }
  const missing = missingProtections(mode, fitted)
  return (
    <>
      {advice && (
        <Note tone='caution' title='There is no valve for the heads'>
          {advice}
        </Note>
      )}
      {missing.length > 0 && (
        <Note tone='caution' testID='protections' title='Missing protections'>
          {missing.map(part => PROTECTION_WORDS[part]).join('\n')}
        </Note>
      )}
    </>
  )
}
