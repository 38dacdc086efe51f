import { readArgs } from '../../protocol/commands.js'
import { MAX_FRAME_BYTES } from '../../protocol/messages.js'
import { describeRefusal } from '../../protocol/wording/index.js'
import { EVERY_EXTRA } from './dialects.js'
import { openLink } from './link.js'
import { createRequestQueue, isStop } from './requestQueue.js'

/** Stops are never held back, so a flood of them that changes nothing brings a status only this often. */
const REPEATED_STATUS_MS = 100

const MAX_RUN_LIST_BYTES = MAX_FRAME_BYTES - 1024
const UNKNOWN_RUN = { reason: 'not_now', cause: 'unknown_run', detail: 'the log holds no such run' }

/** The newest runs that fit a frame, which is all of them unless their programs are very long. */
function newestThatFit(runs) {
  return Buffer.byteLength(JSON.stringify(runs)) > MAX_RUN_LIST_BYTES ? newestThatFit(runs.slice(1)) : runs
}

/**
 * A controller's side of the protocol: it joins the server, answers phones and passes on what happens. Nothing is sent
 * before it has been saved, so what a phone has been told outlasts a power cut.
 */
export function openSession({ controller, store, id, code, openSocket, dialect = EVERY_EXTRA, log }) {
  const requests = createRequestQueue({ serve, whenReceived: proceed => link.whenReceived(proceed) })
  let link = null
  let isClosed = false
  let statusSentAtMs = -Infinity

  function send(messages, done) {
    const frames = messages
      .map(dialect.outgoing)
      .filter(Boolean)
      .map(message => JSON.stringify(message))
    store.afterSave(() => {
      for (const frame of frames) link?.send(frame)
      done?.(frames.reduce((bytes, frame) => bytes + frame.length, 0))
    })
  }

  function status() {
    statusSentAtMs = performance.now()
    return controller.status()
  }

  function answerTo(command, refusal) {
    if (command.id === undefined) return []
    if (!refusal) return [{ op: 'ack', id: command.id }]
    return [{ op: 'nack', id: command.id, ...refusal, detail: refusal.detail ?? describeRefusal(refusal, {}) }]
  }

  function serveHistory(command, done) {
    const { runLog } = controller
    const { args, refusal } = readArgs(command.name, command.args)
    const answer = fields => send([{ op: 'history', id: command.id, ...fields }, ...answerTo(command)], done)
    if (refusal) send(answerTo(command, refusal), done)
    else if (args.runId === undefined) answer({ runs: newestThatFit(runLog.runs()) })
    else if (runLog.has(args.runId)) runLog.readPage(args, controller.status().settings, page => answer({ page }))
    else send(answerTo(command, UNKNOWN_RUN), done)
  }

  function serveCommand(command, queueRefusal, done) {
    const { refusal, messages } = controller.command(command, queueRefusal)
    const isFlood = isStop(command) && messages.length === 0 && performance.now() - statusSentAtMs < REPEATED_STATUS_MS
    // The status comes first, so that a control never shows its old value between the two.
    if (!queueRefusal && !isFlood) messages.push(status())
    send([...messages, ...answerTo(command, refusal)], done)
  }

  function serve(request, refusal, done) {
    if (request.op === 'watch') send([status()], done)
    else if (request.name === 'ping') send([{ op: 'ack', id: request.id, ...controller.uptime() }], done)
    else if (request.name !== 'get_history') serveCommand(request, refusal, done)
    else if (refusal) send(answerTo(request, refusal), done)
    else serveHistory(request, done)
  }

  function onMessage(message) {
    const request = dialect.incoming(message)
    if (request && !isClosed) requests.add(request)
  }

  const connected = new Promise((resolve, onRejected) => {
    function onWelcome() {
      requests.clear()
      send([status()], () => resolve())
    }
    store.withKey(key => {
      if (!isClosed) link = openLink({ openSocket, hello: { id, code, key }, onWelcome, onMessage, onRejected, log })
    })
  })
  // Nobody is obliged to wait for it.
  connected.catch(() => {})

  return {
    /** Rejects if the server turns the controller away, though it keeps asking. */
    connected,

    /** Sends events and alarms, and then the status that shows them. */
    report: (messages = []) => send([...messages, status()]),

    close() {
      isClosed = true
      requests.clear()
      store.afterSave(() => link?.close())
    },
  }
}
