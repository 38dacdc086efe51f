import RadioGroup from '../core/RadioGroup'

const OPTIONS = [
  { value: 'heads', label: 'Heads' },
  { value: 'takeoff', label: 'Take-off' },
]

export default function ProductValveChoice(props) {
  return <RadioGroup label='Valve' options={OPTIONS} {...props} />
}
