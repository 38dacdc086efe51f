import pLimit from 'p-limit'

/**
 * Lets only so many sockets open `atOnce`. `enqueue(open)` calls `open` when its turn comes, and returns the function
 * that leaves the queue, which also ends a turn that has begun.
 */
export function createConnectQueue(atOnce) {
  const limit = pLimit(atOnce)

  function enqueue(open) {
    let hasLeft = false
    let endTurn
    const turn = new Promise(resolve => (endTurn = resolve))
    limit(() => {
      if (!hasLeft) open()
      return turn
    })
    return () => {
      hasLeft = true
      endTurn()
    }
  }

  return { enqueue }
}
