import QuickLRU from 'quick-lru'
import { fieldsOf } from './credentials.js'

const BEAT_MS = 2000
const BEATS_MISSED = 3
const ANSWER_WAIT_MS = 1000
const REMEMBERED_SENDERS = 1000

/**
 * Makes the rooms of several relays one. A relay announces on a room's channel who it has there, and frames then go
 * straight to the relays that want them. So a controller that nobody watches from elsewhere costs the bus nothing.
 */
export class Cluster {
  /** Relays with which a room is shared, and the beats since each was heard. */
  #silentBeats = new Map()
  /** For each room whose peers have been asked, what to call on an answer. */
  #onAnswer = new Map()
  #senders = new QuickLRU({ maxSize: REMEMBERED_SENDERS })

  constructor(bus, rooms, log) {
    this.bus = bus
    this.rooms = rooms
    this.log = log
    this.beat = setInterval(() => this.#beat(), BEAT_MS)
    bus.listen({
      message: (from, message) => this.#receive(from, message),
      down: () => [...this.#silentBeats.keys()].forEach(relay => this.#forget(relay)),
      up: () => {
        for (const room of rooms.values()) this.subscribe(room)
        this.#askEverywhere()
      },
    })
  }

  subscribe(room) {
    room.subscribed = this.bus.subscribe(room.id)
  }

  unsubscribe(room) {
    this.bus.unsubscribe(room.id)
  }

  forwardReport(relay, id, frame) {
    this.bus.send(relay, { kind: 'report', id, frame: frame.toString() })
  }

  forwardCommand(relay, phone, { text, leftMs }) {
    this.bus.send(relay, { kind: 'command', id: phone.room.id, frame: text, phone: phone.number, leftMs })
  }

  announce(room, joined) {
    this.bus.publish(room.id, { kind: 'members', ...membersOf(room), joined })
  }

  /** Settles once it is known who the other relays have under the room's record. That is asked only once. */
  async findPeers(room) {
    room.peersFound ??= this.#collectAnswers(room)
    await room.peersFound
    const recordChanged = room.peersFound === null
    if (recordChanged) await this.findPeers(room)
  }

  close() {
    clearInterval(this.beat)
  }

  /** Waits for as many answers as the question had listeners, but not for long: one of them may have died. */
  #collectAnswers(room) {
    return new Promise(resolve => {
      let answers = 0
      let listeners = Infinity
      const finish = () => {
        clearTimeout(timer)
        if (this.#onAnswer.get(room) === onAnswer) this.#onAnswer.delete(room)
        resolve()
      }
      const onAnswer = () => {
        answers += 1
        if (answers >= listeners) finish()
      }
      const timer = setTimeout(finish, ANSWER_WAIT_MS)
      this.#onAnswer.set(room, onAnswer)
      this.#ask(room).then(others => {
        listeners = others
        if (answers >= listeners) finish()
      })
    })
  }

  async #ask(room) {
    await room.subscribed
    return this.bus.publish(room.id, { kind: 'question', ...membersOf(room) })
  }

  #askEverywhere() {
    for (const room of this.rooms.values()) this.#ask(room)
  }

  #receive(from, message) {
    if (this.#silentBeats.has(from)) this.#silentBeats.set(from, 0)
    if (message.kind === 'forgotten') return this.#askEverywhere()
    const room = this.rooms.get(message.id)
    if (!room) return

    const { kind, frame } = message
    if (kind === 'report' || kind === 'command') {
      if (!room.peers.some(peer => peer.relay === from)) return
      if (kind === 'report') return room.reportHere(JSON.parse(frame), frame)
      const { id, name } = JSON.parse(frame)
      return room.commandHere(this.#senderOf(from, message), { id, name, text: frame, leftMs: message.leftMs })
    }

    if (kind === 'question') this.bus.send(from, { kind: 'answer', ...membersOf(room) })
    // Members under another record are about to be put out, there or here. Nothing passes between them meanwhile.
    const sameRecord = message.stamp === membersOf(room).stamp
    room.setPeer(from, sameRecord ? message : {})
    if (room.peers.some(peer => peer.relay === from)) this.#silentBeats.set(from, 0)
    if (kind === 'answer') this.#onAnswer.get(room)?.()
  }

  /** What stands for another relay's phone in a controller's queue. */
  #senderOf(relay, { id, phone }) {
    const key = `${relay} ${id} ${phone}`
    if (!this.#senders.has(key)) {
      this.#senders.set(key, { waitingBytes: 0, send: frame => this.forwardReport(relay, id, frame) })
    }
    return this.#senders.get(key)
  }

  #beat() {
    for (const [relay, silent] of this.#silentBeats) {
      if (!this.#sharesRoomWith(relay)) this.#silentBeats.delete(relay)
      else if (silent < BEATS_MISSED) {
        this.#silentBeats.set(relay, silent + 1)
        this.bus.send(relay, { kind: 'beat' })
      } else {
        this.log.warn({ relay }, 'Another relay has gone silent')
        this.#forget(relay)
        // If it was only stalled, it reads this when it wakes and introduces its rooms again.
        this.bus.send(relay, { kind: 'forgotten' })
      }
    }
  }

  #sharesRoomWith(relay) {
    for (const room of this.rooms.values()) if (room.peers.some(peer => peer.relay === relay)) return true
    return false
  }

  #forget(relay) {
    this.#silentBeats.delete(relay)
    for (const room of this.rooms.values()) room.setPeer(relay, {})
  }
}

const membersOf = room => ({
  id: room.id,
  stamp: fieldsOf(room.record).salt,
  controller: room.controller !== null,
  phones: room.phones.length > 0,
})
