/** The probes that a run is judged by, the most telling first. */
export function keySensors({ mode, pid }) {
  if (isMashing({ mode, pid })) return ['mash', 'boiler']
  return ['boiler', pid?.on && pid.sensor === 'takeoff' ? 'takeoff' : 'column', 'vent']
}

export const isMashing = ({ mode, pid }) => mode === 'mashing' || (pid?.on === true && pid.sensor === 'mash')
