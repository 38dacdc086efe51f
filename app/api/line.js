import pLimit from 'p-limit'

/**
 * A line that serves `atOnce` at a time. Joining it gives the function that leaves it, which also ends a turn that
 * has begun.
 */
export function createLine(atOnce) {
  const limit = pLimit(atOnce)

  return function join(onTurn) {
    let left = false
    let endTurn
    const turn = new Promise(resolve => (endTurn = resolve))
    limit(() => {
      if (!left) onTurn()
      return turn
    })
    return () => {
      left = true
      endTurn()
    }
  }
}
