/** Freeing a quarter at a time keeps the search for the largest rare. */
const SHARE_TO_KEEP = 0.75

/** Bounds the memory that all connections hold together, by closing those that hold the most. */
export class BufferBudget {
  /** What each connection held when it was last looked at. Those that held nothing are left out. */
  #held = new Map()
  #total = 0

  constructor(limitBytes) {
    this.limitBytes = limitBytes
  }

  /** Call it whenever a connection's `heldBytes` may have grown, and once it has closed. */
  update(connection) {
    this.#measure(connection)
    if (this.#total > this.limitBytes) this.#closeLargest()
  }

  #measure(connection) {
    const bytes = connection.heldBytes
    const before = this.#held.get(connection) ?? 0
    if (bytes === before) return
    this.#total += bytes - before
    if (bytes > 0) this.#held.set(connection, bytes)
    else this.#held.delete(connection)
  }

  #closeLargest() {
    for (const connection of this.#held.keys()) this.#measure(connection)
    const largestFirst = [...this.#held.keys()].sort((a, b) => this.#held.get(b) - this.#held.get(a))
    for (const connection of largestFirst) {
      if (this.#total <= this.limitBytes * SHARE_TO_KEEP) return
      connection.drop()
      this.#measure(connection)
    }
  }
}
