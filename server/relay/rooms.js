import { Cluster } from './cluster.js'
import { Room } from './room.js'

/** The open rooms, kept in step with the stored records. A room lives only while someone is in it or joining it. */
export class Rooms {
  #open = new Map()

  constructor({ store, bus, log }) {
    this.store = store
    this.cluster = bus ? new Cluster(bus, this.#open, log) : null
    store.onChange(id => this.#recheck(id))
  }

  /** Runs `join` with the ID's room, which stays open meanwhile. */
  async visit(id, join) {
    const room = this.#open.get(id) ?? this.#create(id)
    room.holds += 1
    try {
      await join(room)
    } finally {
      room.holds -= 1
      this.#closeIfEmpty(room)
    }
  }

  leave(room, session) {
    room.remove(session)
    this.#closeIfEmpty(room)
  }

  /** Brings the room's record up to date. While the store is away, the record of a room with members stands. */
  async refresh(room) {
    try {
      const { revision } = room
      const record = await this.store.read(room.id, room.hasMembers ? room.record : null)
      if (revision === room.revision) room.adopt(record)
      else await this.refresh(room)
    } catch (error) {
      if (!room.hasMembers) throw error
    }
  }

  close() {
    this.cluster?.close()
  }

  #create(id) {
    const room = new Room(id, this.cluster)
    this.#open.set(id, room)
    this.cluster?.follow(room)
    return room
  }

  /** With no ID, any record may have changed. */
  #recheck(id) {
    for (const room of id ? [this.#open.get(id)] : this.#open.values()) {
      // It fails only for a room with nobody to put out.
      if (room) this.refresh(room).catch(() => {})
    }
  }

  #closeIfEmpty(room) {
    if (room.holds > 0 || room.hasMembers) return
    this.#open.delete(room.id)
    this.cluster?.unfollow(room)
  }
}
