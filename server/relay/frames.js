import { z } from 'zod'
import { EMERGENCY_STOP } from '../../protocol/commands.js'
import {
  authMessage,
  commandMessage,
  CONTROLLER_REPORTS,
  helloMessage,
  pairMessage,
  pingMessage,
  readFrame,
} from '../../protocol/messages.js'

const REPORT_OPS = CONTROLLER_REPORTS.map(report => report.shape.op.value)

const oneOf = (messages, error) => z.compile(z.discriminatedUnion('op', messages, { error }))

export const fromUnjoined = oneOf([pairMessage, authMessage, helloMessage], 'Begin with a pair, auth or hello object')
export const fromPhone = oneOf([commandMessage, pingMessage], 'A phone that has joined sends only cmd and ping objects')

// Only the `op`, so that a controller cannot speak as the server. Phones check the rest, and make the best of a
// half-broken alarm that a stricter relay would have thrown away.
export const fromController = z.compile(
  z.object({
    op: z.enum(REPORT_OPS, `A controller that has joined sends only ${REPORT_OPS.join(', ')}`),
    id: z.unknown().optional(),
  }),
)

const anyStop = z.object({ op: z.literal('cmd'), name: z.literal(EMERGENCY_STOP), id: z.unknown().optional() })

/** A stop is passed on whatever else is wrong with its frame. */
export const readFaultyStop = text => (text.includes(EMERGENCY_STOP) ? readFrame(text, anyStop).message : undefined)

// These two spare the relay parsing frames that it would only drop.
export const opensAsStatus = text => text.startsWith('{"op":"status",')
export const mayBeStopOrPing = text => text.includes(EMERGENCY_STOP) || text.includes('"ping"')

export const frameOf = (op, fields) => JSON.stringify({ op, ...fields })
export const errorFrame = (reason, fields) => frameOf('error', { reason, ...fields })
export const tooManyTries = (waitMs, detail) =>
  errorFrame('too_many_tries', { retryAfterS: Math.ceil(waitMs / 1000), detail })

export const WELCOME = frameOf('welcome')
export const WATCH = frameOf('watch')

/** WebSocket close codes. */
export const CLOSE = { restarting: 1001, refused: 1008, tryLater: 1013 }
