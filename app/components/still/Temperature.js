import { formatDegrees, formatTemperature } from '../../domain/format'
import { SENSOR_NAMES } from '../../domain/words'
import useLive from '../../hooks/useLive'
import Figure from '../core/Figure'

const SHORT_NAMES = { ...SENSOR_NAMES, takeoff: 'Node', vent: 'Vent' }

/** One probe's reading. It redraws only when the figure shown changes. */
export default function Temperature({ controllerId, sensor, compact, echo, style }) {
  const { value, live } = useLive(controllerId, ({ temperatures, live }) => ({
    value: (compact ? formatDegrees : formatTemperature)(temperatures[sensor]),
    live,
  }))
  return (
    <Figure
      label={(compact ? SHORT_NAMES : SENSOR_NAMES)[sensor]}
      kind={compact ? 'figure' : 'readout'}
      value={value}
      old={!live}
      testID={echo ? undefined : `temp-${sensor}`}
      style={style}
    />
  )
}
