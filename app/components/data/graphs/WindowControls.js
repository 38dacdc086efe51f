import { memo } from 'react'
import { WINDOW_S } from '../../../store/runs/reading/graph'
import RadioGroup from '../../core/RadioGroup'
import Slider from '../../core/Slider'
import Stepper from './Stepper'

const WINDOWS = [
  { value: '15m', label: '15 min' },
  { value: '1h', label: '1 h' },
  { value: 'all', label: 'Whole run' },
]

/** The window's length, and where in a run of `minutes` it ends. An `endS` of null follows the run's end. */
export default memo(function WindowControls({ window, endS, minutes, onChoose, onMove }) {
  const length = WINDOW_S[window] / 60
  const end = endS === null ? minutes : Math.max(length, Math.round(endS / 60))
  const moveTo = minute => onMove(60 * minute)
  // Less than its length, so that what was at the edge stays in view.
  const stride = (2 * length) / 3
  return (
    <>
      <RadioGroup unlabelled label='Time window' options={WINDOWS} value={window} onChange={onChoose} />
      {minutes > length && (
        <Stepper
          back={{ label: 'Earlier', disabled: end <= length, onPress: () => moveTo(end - stride) }}
          forward={{ label: 'Later', disabled: endS === null, onPress: () => moveTo(end + stride) }}
        >
          <Slider
            label='End of the window, in minutes'
            range={{ min: length, max: minutes }}
            value={end}
            onChange={moveTo}
          />
        </Stepper>
      )}
    </>
  )
})
