import { EventEmitter } from 'node:events'

const REPEATABLE = /^\{"op":"(cmd|ack|nack|status|event|history)"/

// A delay grows by this many ms each ms: gently enough that no gap between statuses gives it away.
const SLOWING = 1.5

/**
 * One device's way to the relay, in memory. Like TCP it keeps each socket's order, and it goes on delivering what was
 * written before a close. `onSent(text)` and `onReceived(text, relayedAt)` see each frame at the device's end.
 */
export function createRoute({ address, relay, random, onSent, onReceived }) {
  const pipes = new Set()
  let state = 'up'
  let repeats = false
  let slowed = {}

  function delayMs(direction) {
    const { since = 0, toMs = 0 } = slowed[direction] ?? {}
    return 5 + random() * 150 + Math.min(toMs, (performance.now() - since) * SLOWING)
  }

  function createLane(pipe, direction) {
    const queue = []
    let timer = null

    const isOpen = () => queue.length > 0 && state !== 'stalled' && pipe.heldUntil < Infinity
    const waitMs = () => Math.ceil(Math.max(queue[0].dueAt, pipe.heldUntil) - performance.now())

    function drain() {
      while (isOpen() && waitMs() <= 0) queue.shift().deliver()
      timer = null
      wake()
    }

    function wake() {
      if (isOpen()) timer ??= setTimeout(drain, Math.max(1, waitMs()))
    }

    return {
      wake,
      clear: () => queue.splice(0),
      carry(deliver, text = '') {
        const parcel = { deliver, dueAt: performance.now() + delayMs(direction) }
        queue.push(parcel)
        if (repeats && REPEATABLE.test(text)) queue.push(parcel)
        wake()
      },
    }
  }

  /** A socket with the events of `ws`. */
  function dial() {
    const socket = new EventEmitter()
    const pipe = { heldUntil: 0 }
    const [up, down] = [createLane(pipe, 'up'), createLane(pipe, 'down')]
    let session = null
    let isOpen = true

    const tell = event => isOpen && socket.emit(event)

    function deliver(text, relayedAt) {
      if (!isOpen) return
      onReceived(text, relayedAt)
      socket.emit('message', text)
    }

    function endAtRelay() {
      session?.end()
      session = null
    }

    function endAtDevice() {
      tell('close')
      isOpen = false
      pipes.delete(pipe)
    }

    pipe.wake = () => [up, down].forEach(lane => lane.wake())
    pipe.reset = () => {
      for (const lane of [up, down]) lane.clear()
      endAtRelay()
      endAtDevice()
    }
    pipes.add(pipe)

    const connection = {
      send(frame) {
        const [text, relayedAt] = [String(frame), performance.now()]
        down.carry(() => deliver(text, relayedAt), text)
      },
      ping: () => down.carry(() => isOpen && up.carry(() => session?.pong())),
      close() {
        down.carry(endAtDevice)
        queueMicrotask(endAtRelay)
      },
      pause() {},
      resume() {},
    }
    up.carry(() => {
      if (state === 'cut' || !relay()) return pipe.reset()
      session = relay().accept(connection, address)
      return down.carry(() => tell('open'))
    })

    return Object.assign(socket, {
      send(text) {
        onSent(text)
        up.carry(() => session?.receive(text), text)
      },
      ping: () =>
        up.carry(() => {
          session?.heard()
          if (session) down.carry(() => tell('pong'))
        }),
      terminate() {
        isOpen = false
        up.carry(pipe.reset)
      },
    })
  }

  const drop = () => [...pipes].forEach(pipe => pipe.reset())

  return {
    dial,
    drop,
    stall: () => (state = 'stalled'),
    repeat: () => (repeats = true),
    slow: (direction, toMs) => (slowed[direction] = { since: performance.now(), toMs }),
    /** The present sockets go dead for a time, or for good, and neither end is told. New ones work. */
    strand: (ms = Infinity) =>
      pipes.forEach(pipe => (pipe.heldUntil = Math.max(pipe.heldUntil, performance.now() + ms))),
    cut() {
      state = 'cut'
      drop()
    },
    heal() {
      state = 'up'
      repeats = false
      slowed = {}
      pipes.forEach(pipe => pipe.wake())
    },
  }
}

/** The same socket, as a page sees it. */
export const webSocketOver = route =>
  class {
    constructor() {
      this.socket = route.dial()
      this.socket.on('open', () => this.onopen?.())
      this.socket.on('message', data => this.onmessage?.({ data }))
      this.socket.on('close', () => this.onclose?.())
    }
    send = text => this.socket.send(text)
    close = () => this.socket.terminate()
  }
