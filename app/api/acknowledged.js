const REMEMBERED = 40

// The code and date guard against a firmware whose ids start again from 1.
const keyOf = ({ id, code, at }) => `${id}/${code}/${at}`

export const isSameCondition = (a, b) => keyOf(a) === keyOf(b)

/** Which of a controller's conditions have been silenced or seen on this device. A restart and other tabs share it. */
export function createAcknowledged(lastSeen, controllerId) {
  const keys = () => lastSeen.get(controllerId)?.acknowledged ?? []
  const has = condition => keys().includes(keyOf(condition))

  return {
    has,
    add(conditions) {
      const added = conditions.filter(condition => !has(condition)).map(keyOf)
      if (added.length > 0) lastSeen.update(controllerId, { acknowledged: [...added, ...keys()].slice(0, REMEMBERED) })
    },
    /** Forgets those that no longer hold. */
    keepOnly(conditions) {
      const kept = conditions.filter(has).map(keyOf)
      if (kept.length < keys().length) lastSeen.update(controllerId, { acknowledged: kept })
    },
  }
}
