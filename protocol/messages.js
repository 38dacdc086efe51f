import { z } from 'zod'
import { SENSORS } from './equipment.js'
import { amount, extra, label, problemIn, shortId } from './fields.js'
import { eventSchema, historySchema } from './history.js'
import { refusalSchema } from './refusals.js'
import { UNKNOWN } from './states.js'
import { statusSchema } from './status.js'

export const SOCKET_PATH = '/ws'
export const MAX_FRAME_BYTES = 64 * 1024

export const controllerId = z
  .string()
  .regex(/^[0-9a-f]{12}$/i, 'A controller ID is 12 characters, 0–9 and A–F')
  .toUpperCase()
export const pairingCode = z.string().regex(/^\d{6}$/, 'A pairing code is 6 digits')

const message = (op, shape = {}) => z.object({ op: z.literal(op), ...shape })

export const pairMessage = message('pair', { id: controllerId, code: pairingCode })
export const authMessage = message('auth', { id: controllerId, token: z.string().max(512) })
export const helloMessage = message('hello', { id: controllerId, code: pairingCode, key: z.string().min(32).max(128) })
export const pingMessage = message('ping', { id: shortId })

/** Only the envelope: the controller judges the name and the arguments, and answers with a `nack`. */
export const commandMessage = message('cmd', {
  id: shortId,
  name: label,
  args: z.unknown().optional(),
  priority: extra(z.enum(['top', 'normal'])),
  // Refused as expired after this `upMs`, or by a controller that has restarted since `bootId`.
  untilMs: z.number().optional(),
  bootId: extra(shortId),
  // Dropped by the server after this `socketMs`, which serves where the controller tells no time.
  relayByMs: extra(z.number()),
  // Refused as expired after the same sender's later stop, or its later command for the same control.
  sender: extra(shortId),
  seq: extra(z.int()),
})

const errorMessage = message('error', { reason: label, detail: extra(z.string()), retryAfterS: extra(amount) })

/** A status that tells nothing of the controller is no sign of life. */
const tellsSomething = ({ mode, state, leak, alarm }) => mode !== UNKNOWN || state !== UNKNOWN || leak !== null || alarm

export const CONTROLLER_REPORTS = [
  statusSchema.refine(tellsSomething, { path: ['state'], error: 'A status needs a state' }),
  // The answer to a `ping` command also tells the controller's clock.
  message('ack', { id: shortId, upMs: extra(amount), bootId: extra(shortId) }),
  message('nack', { id: shortId, ...refusalSchema.shape }),
  message('alarm', { kind: label.catch(UNKNOWN), probe: extra(z.enum(SENSORS)) }),
  message('event', eventSchema.shape),
  historySchema,
]

export const toPhone = z.discriminatedUnion('op', [
  ...CONTROLLER_REPORTS,
  message('paired', { token: z.string().min(1) }),
  message('authed', { online: z.boolean() }),
  message('presence', { online: z.boolean() }),
  // `socketMs` is the socket's age by the server's clock.
  message('pong', { id: shortId, socketMs: extra(amount) }),
  errorMessage,
])

export const toController = z.discriminatedUnion('op', [
  commandMessage,
  message('welcome'),
  message('watch'),
  errorMessage,
])

/** `{message}` for a frame that fits the schema, or `{problem}` naming what is wrong with it. */
export function readFrame(text, schema) {
  let json
  try {
    json = JSON.parse(text)
  } catch {
    return { problem: 'The frame is not JSON' }
  }
  const result = schema.safeParse(json)
  return result.success ? { message: result.data } : { problem: problemIn(result.error) }
}
