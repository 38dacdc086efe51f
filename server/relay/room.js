import { CLOSE, errorFrame, frameOf, WATCH } from './frames.js'

// The lists are replaced, never changed, so that a socket may close in the middle of a loop over them.
const NOBODY = []

/** Everyone who belongs to one controller ID. A frame is only ever routed within its room. */
export class Room {
  /** The pairing record under which the members joined. */
  record = null
  revision = 0
  controller = null
  phones = NOBODY
  /** Other relays with members of this room, as `{relay, controller, phones}`. */
  peers = NOBODY
  /** Joins in progress, which keep an empty room open. */
  holds = 0
  /** The cluster's promises: that it listens to the room's channel, and that the other relays have answered. */
  followed = null
  surveyed = null
  online = false

  constructor(id, cluster) {
    this.id = id
    this.cluster = cluster
  }

  get hasMembers() {
    return this.controller !== null || this.phones.length > 0
  }

  get watched() {
    return this.phones.length > 0 || this.peers.some(peer => peer.phones)
  }

  report(frame) {
    this.toOwnPhones(frame)
    for (const peer of this.peers) if (peer.phones) this.cluster.forward(peer.relay, 'report', this.id, frame)
  }

  /** For a moment two relays may both claim the controller. Both get the command, and it acts only once. */
  command(frame) {
    this.controller?.send(frame)
    for (const peer of this.peers) if (peer.controller) this.cluster.forward(peer.relay, 'command', this.id, frame)
  }

  toOwnPhones(frame) {
    for (const phone of this.phones) phone.send(frame)
  }

  addPhone(session) {
    this.phones = this.phones.concat(session)
    this.cluster?.announce(this, 'phone')
    this.askForStatus()
  }

  addController(session) {
    const older = this.controller
    this.controller = session
    older?.close(CLOSE.refused, errorFrame('replaced'))
    this.cluster?.announce(this, 'controller')
    this.tellPresence({ evenIfSame: true })
    this.askForStatus()
  }

  remove(session) {
    if (session === this.controller) this.controller = null
    else this.phones = this.phones.filter(phone => phone !== session)
    this.cluster?.announce(this)
    this.tellPresence()
  }

  askForStatus() {
    if (this.watched) this.controller?.send(WATCH)
  }

  /** Notes who another relay has, and whether a `phone` or the `controller` has just `joined` there. */
  setPeer(relay, { controller, phones, joined }) {
    const wasWatching = this.peers.some(peer => peer.relay === relay && peer.phones)
    const others = this.peers.filter(peer => peer.relay !== relay)
    this.peers = controller || phones ? others.concat({ relay, controller, phones }) : others

    if (joined === 'controller') this.controller?.close(CLOSE.refused, errorFrame('replaced'))
    this.tellPresence({ evenIfSame: joined === 'controller' })
    if (joined === 'phone' || (phones && !wasWatching)) this.askForStatus()
  }

  /** A controller's new socket is news even if its old one was never seen to drop: phones may have missed something. */
  tellPresence({ evenIfSame = false } = {}) {
    const online = this.controller !== null || this.peers.some(peer => peer.controller)
    if (online === this.online && !evenIfSame) return
    this.online = online
    if (this.phones.length > 0) this.toOwnPhones(frameOf('presence', { online }))
  }

  /** A changed or released record puts out everyone who joined under the old one. */
  adopt(record) {
    if (record === this.record) return
    this.record = record
    this.revision += 1
    this.peers = NOBODY
    this.surveyed = null
    for (const phone of this.phones) phone.close(CLOSE.refused, errorFrame('bad_token'))
    this.controller?.close(CLOSE.refused, errorFrame(record === null ? 'released' : 'replaced'))
    this.tellPresence()
  }
}
