import fs from 'node:fs'

/** A clock that reads earlier than this has never been set. */
const EARLIEST_MS = Date.UTC(2025, 0)

const BOARD_NAME = '/proc/device-tree/model'
const SET_FROM_NETWORK = '/run/systemd/timesync/synchronized'
const BATTERY_CLOCK_S = '/sys/class/rtc/rtc0/since_epoch'
const BATTERY_CLOCK_SLACK_S = 60

function batteryClockAgrees(root) {
  try {
    return Math.abs(Number(fs.readFileSync(root + BATTERY_CLOCK_S, 'utf8')) - Date.now() / 1000) < BATTERY_CLOCK_SLACK_S
  } catch {
    // There is none, or its battery is flat.
    return false
  }
}

/**
 * This computer's date. `trustedMs()` is null while it may be wrong: a board such as the Pi starts from the time at which
 * it was switched off, until the network or a battery clock corrects it.
 */
export function systemCalendar(root = '') {
  const keepsTime = !fs.existsSync(root + BOARD_NAME) || batteryClockAgrees(root)
  const isSet = () => Date.now() > EARLIEST_MS && (keepsTime || fs.existsSync(root + SET_FROM_NETWORK))
  return { nowMs: () => Date.now(), trustedMs: () => (isSet() ? Date.now() : null) }
}

/** A simulation's statuses carry its own time, which `advance()` moves on by a second. Its runs keep their real dates. */
export function simulatedCalendar({ trustedMs }) {
  let nowMs = Date.now()
  return { nowMs: () => nowMs, trustedMs, advance: () => (nowMs += 1000) }
}
