import { CommandQueue } from './commandQueue.js'
import { fieldsOf, isClaimed } from './credentials.js'
import { CLOSE, errorFrame, frameOf, WATCH } from './frames.js'
import { RateLimiter } from './rateLimiter.js'

// The lists are replaced, never changed, so that a socket may close in the middle of a loop over them.
const NOBODY = []

/** Everyone who belongs to one controller ID. A frame is only ever routed within its room. */
export class Room {
  /** The pairing record under which the members joined. */
  record = null
  revision = 0
  controller = null
  /** Made at the controller's first command. */
  commandQueue = null
  phones = NOBODY
  /** Phones over the limit. They stay only long enough to deliver a stop and hear its ack. */
  surplus = NOBODY
  /** Other relays with members of this room, as `{relay, controller, phones}`. */
  peers = NOBODY
  /** They keep an empty room open. */
  joinsInProgress = 0
  /** The cluster's promises: that it listens to the room's channel, and that the other relays have answered. */
  subscribed = null
  peersFound = null
  online = false
  /** What the phones share, once one of them has used up its own limit. */
  commandLimiter = null

  constructor(id, cluster, limits) {
    this.id = id
    this.cluster = cluster
    this.limits = limits
    this.statusRequests = new RateLimiter(limits.statusRequestsPerId)
  }

  get hasMembers() {
    return this.controller !== null || this.phones.length > 0 || this.surplus.length > 0
  }

  get watched() {
    return this.phones.length > 0 || this.peers.some(peer => peer.phones)
  }

  report(message, frame) {
    this.reportHere(message, frame)
    for (const peer of this.peers) if (peer.phones) this.cluster.forwardReport(peer.relay, this.id, frame)
    if (message.op === 'ack' || message.op === 'nack') this.commandQueue?.answered(message.id)
  }

  /** A page of history goes only to the phone that asked for it, and anything else to all. */
  reportHere({ op, id }, frame) {
    for (const phone of this.phones) {
      if (op === 'history') phone.historyQueue?.offerPage(id, frame)
      else phone.send(frame)
      if (op === 'nack') phone.historyQueue?.refused(id)
    }
    if (op === 'ack') for (const phone of this.surplus) phone.send(frame)
  }

  /**
   * Passes on a phone's `{id, name, text, leftMs}`. For a moment two relays may both claim the controller; both get the
   * command, and it acts only once.
   */
  command(phone, command) {
    this.commandHere(phone, command)
    for (const peer of this.peers) if (peer.controller) this.cluster.forwardCommand(peer.relay, phone, command)
  }

  commandHere(sender, command) {
    if (this.controller === null) return
    this.commandQueue ??= new CommandQueue(this.controller, this.limits)
    this.commandQueue.add(sender, command)
  }

  /** Like a controller, it may have closed while its join was being looked up. */
  addPhone(session, greeting) {
    if (session.closed) return
    if (this.phones.length >= this.limits.phonesPerController) return this.#addSurplus(session)
    session.enter(this, 'phone', greeting)
    this.phones = this.phones.concat(session)
    this.cluster?.announce(this, 'phone')
    this.#askForStatus()
  }

  addController(session, greeting) {
    if (session.closed) return
    session.enter(this, 'controller', greeting)
    const older = this.controller
    this.#setController(session)
    older?.close(CLOSE.refused, errorFrame('replaced'))
    this.cluster?.announce(this, 'controller')
    this.#tellPresence({ evenIfSame: true })
    this.#askForStatus()
  }

  remove(session) {
    if (session === this.controller) this.#setController(null)
    this.phones = this.phones.filter(phone => phone !== session)
    this.surplus = this.surplus.filter(phone => phone !== session)
    this.commandQueue?.removeSender(session)
    this.cluster?.announce(this)
    this.#tellPresence()
  }

  /** Notes who another relay has, and whether a `phone` or the `controller` has just `joined` there. */
  setPeer(relay, { controller, phones, joined }) {
    const before = this.peers.find(peer => peer.relay === relay)
    this.peers = this.peers.filter(peer => peer !== before)
    if (controller || phones) this.peers = this.peers.concat({ relay, controller, phones })

    if (joined === 'controller') this.controller?.close(CLOSE.refused, errorFrame('replaced'))
    this.#tellPresence({ evenIfSame: joined === 'controller' })
    if (joined === 'phone' || (phones && !before?.phones)) this.#askForStatus()
  }

  /** A changed or released record puts out everyone who joined under the old one. */
  setRecord(record) {
    if (record === this.record) return
    const released = !isClaimed(record)
    const newCode = fieldsOf(record).storeId === fieldsOf(this.record).storeId
    this.record = record
    this.revision += 1
    this.peers = NOBODY
    this.peersFound = null
    for (const phone of [...this.phones, ...this.surplus]) phone.refuseToken({ revoked: released || newCode })
    this.controller?.close(CLOSE.refused, errorFrame(released ? 'released' : 'replaced'))
    this.#tellPresence()
  }

  #setController(session) {
    this.commandQueue?.close()
    this.commandQueue = null
    this.controller = session
  }

  #addSurplus(session) {
    const { phonesPerController, surplusPhoneMs, pingPhoneAfterMs } = this.limits
    const detail = `${phonesPerController} phones or tabs are connected to this controller already. Close one`
    session.enter(this, 'surplus', errorFrame('too_many_phones', { detail }))
    this.surplus = this.surplus.concat(session)
    setTimeout(() => session.close(CLOSE.tryLater), surplusPhoneMs).unref()
    if (this.surplus.length > phonesPerController) this.surplus[0].close(CLOSE.tryLater)
    // They are pinged at the next check, so that dead ones soon give up their places.
    for (const phone of this.phones) phone.quietMs = Math.max(phone.quietMs, pingPhoneAfterMs)
  }

  #askForStatus() {
    if (this.watched && this.controller && this.statusRequests.trySpend() === 0) this.controller.send(WATCH)
  }

  /** A controller's new socket is news even if its old one was never seen to drop: phones may have missed something. */
  #tellPresence({ evenIfSame = false } = {}) {
    const online = this.controller !== null || this.peers.some(peer => peer.controller)
    if (online === this.online && !evenIfSame) return
    this.online = online
    for (const phone of this.phones) {
      phone.historyQueue?.clear()
      phone.send(frameOf('presence', { online }))
    }
  }
}
