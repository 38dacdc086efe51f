import useFed from './useFed'

const alarmsOf = urgent => urgent.flatMap(({ alarm, ...controller }) => (alarm ? [{ ...controller, ...alarm }] : []))

/** Every controller's alarm, as `{controllerId, name, kind, probe, silenced, latched}`. */
export default function useAlarms() {
  return useFed(['urgent'], alarmsOf)
}
