import { formatDegrees, formatTemperature } from '../../../protocol/wording/format'
import { SENSOR_NAMES } from '../../../protocol/wording/names'
import { useSnapshot } from '../../hooks/storeQueries'
import Readout from '../core/Readout'

const SHORT_NAMES = { ...SENSOR_NAMES, takeoff: 'Node', vent: 'Vent' }

/** One probe's reading. It redraws only when the figure shown changes. */
export default function Temperature({ controllerId, sensor, compact, isDuplicate, style }) {
  const { value, live } = useSnapshot(controllerId, ({ temperatures, live }) => ({
    value: (compact ? formatDegrees : formatTemperature)(temperatures[sensor]),
    live,
  }))
  return (
    <Readout
      label={(compact ? SHORT_NAMES : SENSOR_NAMES)[sensor]}
      kind={compact ? 'figure' : 'readout'}
      value={value}
      stale={!live}
      testID={isDuplicate ? undefined : `temp-${sensor}`}
      style={style}
    />
  )
}
