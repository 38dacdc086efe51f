import { OUTLETS } from '../../../protocol/equipment'
import { missingProtections } from '../../../protocol/programs'
import { describeRefusal } from '../../../protocol/wording/index'
import { capitalised } from '../../../protocol/wording/names'
import { PROTECTION_WORDS } from '../../../protocol/wording/refusals'
import { modeName } from '../../domain/labels'
import Note from '../core/Note'

/** For a column with one valve, where the settings send a fraction by the other. */
function directionAdvice(mode, fitted, { headsValve, bodyValve }) {
  const outlets = OUTLETS.filter(outlet => fitted.includes(`valve${outlet}`))
  const isMisdirected = outlets.length === 1 && [headsValve, bodyValve].some(outlet => outlet !== outlets[0])
  return mode === 'rectification' && isMisdirected && `Choose valve ${outlets[0]} for both directions in Settings.`
}

/** Says why the equipment cannot run this mode, given that `refusal`, or else which protections it lacks. */
export default function EquipmentNote({ mode, fitted, settings, refusal }) {
  const advice = directionAdvice(mode, fitted, settings)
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
