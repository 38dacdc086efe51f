import { Cluster } from './cluster.js'
import { Room } from './room.js'

/** The open rooms, kept in step with the stored records. A room lives only while someone is in it or joining it. */
export class Rooms {
  #open = new Map()

  constructor({ store, bus, limits, log }) {
    this.store = store
    this.limits = limits
    this.cluster = bus ? new Cluster(bus, this.#open, log) : null
    store.onChange(id => this.#recheck(id))
  }

  /** Runs `join` with the ID's room, which stays open meanwhile. */
  async withRoom(id, join) {
    const room = this.#open.get(id) ?? this.#create(id)
    room.joinsInProgress += 1
    try {
      await join(room)
    } finally {
      room.joinsInProgress -= 1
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
      const record = await this.#readRecord(room)
      if (revision === room.revision) room.setRecord(record)
      else await this.refresh(room)
    } catch (error) {
      if (!room.hasMembers) throw error
    }
  }

  close() {
    this.cluster?.close()
  }

  /** A release leaves a mark, so a record in use that is simply gone has been lost, and is put back. */
  async #readRecord(room) {
    const record = await this.store.read(room.id)
    if (record !== null || !room.hasMembers) return record
    await this.store.replace(room.id, null, room.record)
    return this.#readRecord(room)
  }

  #create(id) {
    const room = new Room(id, this.cluster, this.limits)
    this.#open.set(id, room)
    this.cluster?.subscribe(room)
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
    if (room.joinsInProgress > 0 || room.hasMembers) return
    this.#open.delete(room.id)
    this.cluster?.unsubscribe(room)
  }
}
