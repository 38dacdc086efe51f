/** On the controller's clock. */
export const STATUS_EVERY_S = 5
export const LONGEST_ENERGY_INTERVAL_S = 60

/** On the phone's clock. */
export const PAIR_WAIT_MS = 10000
export const ACK_WAIT_MS = 5000
export const COMMAND_TRIES = 2
export const OFFLINE_AFTER_MS = 15000

/** A command's `untilMs` is this long after it was first sent: just before its sender gives up on it. */
export const EXPIRES_AFTER_MS = ACK_WAIT_MS * COMMAND_TRIES - 500

/** However fast its clock runs, a controller sends no more timed statuses than this in a real second. */
export const MAX_STATUSES_PER_S = 50

const FIRST_RETRY_MS = 250
const LONGEST_RETRY_MS = 4000

/** The wait before reconnecting, jittered so that clients which dropped together don't return together. */
export function reconnectDelayMs(failures, random = Math.random) {
  const ceiling = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures)
  return (ceiling * (1 + random())) / 2
}
