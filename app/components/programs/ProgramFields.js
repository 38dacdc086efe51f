import { NOT_STARTED } from '../../domain/programEdit'
import MashingFields from './MashingFields'
import { DistillationFields, RectificationFields } from './StillFields'

const FIELDS = { distillation: DistillationFields, rectification: RectificationFields, mashing: MashingFields }

/** A program's fields. For a running one, `progress` says which of them the run has passed. */
export default function ProgramFields({ mode, setup, progress = NOT_STARTED }) {
  const Fields = FIELDS[mode]
  const field = name => ({ name, disabled: progress.past.includes(name), hint: progress.hints[name] })
  // Once a run is under way, its jar's size is set on the Dashboard.
  const hasJarField = setup.hasJars && progress === NOT_STARTED
  return <Fields field={field} setup={setup} progress={progress} hasJarField={hasJarField} />
}
