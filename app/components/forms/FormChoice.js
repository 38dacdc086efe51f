import { useController } from 'react-hook-form'
import Choice from '../core/Choice'

export default function FormChoice({ control, name, ...rest }) {
  const { field } = useController({ control, name })
  return <Choice value={field.value} onChange={field.onChange} {...rest} />
}
