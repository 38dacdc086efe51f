import Choice from '../core/Choice'

const OPTIONS = [
  { value: 'heads', label: 'Heads' },
  { value: 'takeoff', label: 'Take-off' },
]

export default function ProductValveChoice(props) {
  return <Choice label='Valve' options={OPTIONS} {...props} />
}
