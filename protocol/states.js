export const PROGRAM_MODES = ['distillation', 'rectification', 'mashing']
export const TAKEOFF_STATES = ['heads', 'body', 'tails']
export const END_REASONS = ['completed', 'user_stop', 'emergency', 'connection_lost']
export const EVENT_TYPES = ['stage_change', 'setpoint', 'valve', 'alarm', 'command', 'connection']

/** Stands for a mode, a state or an alarm's kind that could not be read. */
export const UNKNOWN = 'unknown'

const END_REASON_BY_STATE = new Map([
  ['finished', 'completed'],
  ['stopped', 'user_stop'],
  ['emergency', 'emergency'],
])

/** Why a run that reached this state ended, or null if the state ends none. */
export const endReasonOf = state => END_REASON_BY_STATE.get(state) ?? null

/** Unknown states count as running, which is the safe guess. */
export const isRunning = state => state !== 'idle' && endReasonOf(state) === null

export const pauseState = number => `pause ${number}`

/** 1 for `pause 1`, and null for a state that is no mash pause. */
export function pauseNumberOf(state) {
  const match = /^pause (\d+)$/.exec(state)
  return match ? Number(match[1]) : null
}
