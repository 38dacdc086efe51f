import { EventEmitter } from 'node:events'

const REPEATABLE = /^\{"op":"(cmd|ack|nack|status|event|history)"/

/**
 * One device's way to the relay, in memory. Like TCP it keeps order, and it goes on delivering what was written
 * before a close. `watch.sent` and `watch.received` see each frame at the device's end.
 */
export function createRoute({ address, relay, random, watch }) {
  const pipes = new Set()
  const route = { state: 'up', repeats: false }

  function lane(pipe) {
    const queue = []
    let timer = null
    function drain() {
      timer = null
      while (queue.length > 0 && route.state !== 'stalled' && !pipe.stranded) queue.shift()()
    }
    const wake = () => (timer ??= setTimeout(drain, 5 + random() * 150))
    return {
      wake,
      clear: () => queue.splice(0),
      carry(deliver, text = '') {
        queue.push(deliver)
        if (route.repeats && REPEATABLE.test(text)) queue.push(deliver)
        wake()
      },
    }
  }

  /** A socket with the events of `ws`. */
  function dial() {
    const socket = new EventEmitter()
    const pipe = { stranded: false }
    const [out, back] = [lane(pipe), lane(pipe)]
    let session = null
    let open = true
    const tell = (event, text) => {
      if (open && text) watch.received(JSON.parse(text))
      if (open) socket.emit(event, text)
    }
    const endAtRelay = () => {
      session?.end()
      session = null
    }
    const endAtDevice = () => {
      tell('close')
      open = false
      pipes.delete(pipe)
    }

    pipe.wake = () => [out, back].forEach(each => each.wake())
    pipe.reset = () => {
      for (const each of [out, back]) each.clear()
      endAtRelay()
      endAtDevice()
    }
    pipes.add(pipe)

    const connection = {
      send: frame => back.carry(() => tell('message', String(frame)), String(frame)),
      ping: () => back.carry(() => open && out.carry(() => session?.pong())),
      close() {
        back.carry(endAtDevice)
        queueMicrotask(endAtRelay)
      },
      pause() {},
      resume() {},
    }
    out.carry(() => {
      if (route.state === 'cut' || !relay()) return pipe.reset()
      session = relay().accept(connection, address)
      return back.carry(() => tell('open'))
    })

    return Object.assign(socket, {
      send(text) {
        watch.sent(JSON.parse(text))
        out.carry(() => session?.receive(text), text)
      },
      ping: () =>
        out.carry(() => {
          session?.heard()
          if (session) back.carry(() => tell('pong'))
        }),
      terminate() {
        open = false
        out.carry(pipe.reset)
      },
    })
  }

  return Object.assign(route, {
    dial,
    stall: () => (route.state = 'stalled'),
    /** The present sockets go dead, and neither end is told. */
    strand: () => pipes.forEach(pipe => (pipe.stranded = true)),
    drop: () => [...pipes].forEach(pipe => pipe.reset()),
    cut() {
      route.state = 'cut'
      route.drop()
    },
    heal() {
      Object.assign(route, { state: 'up', repeats: false })
      pipes.forEach(pipe => pipe.wake())
    },
  })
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
