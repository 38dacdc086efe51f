import { inspect } from 'node:util'
import { OUTPUTS } from '../protocol/equipment.js'

const MAX_PROBLEM_LENGTH = 150

/** Whatever a driver threw, as a clause. */
export function problemOf(thrown) {
  const text = typeof thrown === 'string' ? thrown : String(thrown?.message || inspect(thrown))
  return text.slice(0, MAX_PROBLEM_LENGTH).replace(/[.\s]+$/, '')
}

/** Works a driver, and never throws. `onFailure(problem)` is called as one of the driver's functions begins to fail. */
export function createHardware(driver, onFailure) {
  const inputs = driver.fitted.filter(part => !OUTPUTS.includes(part))
  const outputs = driver.fitted.filter(part => OUTPUTS.includes(part))
  const failing = new Set()
  let written = {}
  let writtenAtMs = 0

  function call(name, work) {
    const succeed = () => failing.delete(name)
    function fail(thrown) {
      if (failing.has(name)) return
      failing.add(name)
      onFailure(problemOf(thrown))
    }

    try {
      const result = work()
      if (result instanceof Promise) result.then(succeed, fail)
      else succeed()
      return result
    } catch (thrown) {
      fail(thrown)
    }
  }

  function readSample() {
    const sample = driver.read() ?? {}
    if (sample instanceof Promise) {
      sample.catch(() => {})
      throw new Error('read() gave a promise, and must give the latest sample at once')
    }
    if (typeof sample !== 'object' || Array.isArray(sample)) throw new Error(`read() gave ${inspect(sample)}`)
    return Object.fromEntries(inputs.map(input => [input, sample[input]]))
  }

  function write(shares) {
    written = shares
    writtenAtMs = performance.now()
    call('write', () => driver.write({ ...shares }))
  }

  /** A write starts each pulse afresh, so one between ticks passes on only what is left of it. */
  function restOfSecond(shares) {
    const goneS = (performance.now() - writtenAtMs) / 1000
    const restOf = output => Math.max(0, Math.min(shares[output], written[output] ?? 0) - goneS)
    return Object.fromEntries(outputs.map(output => [output, shares[output] === 1 ? 1 : restOf(output)]))
  }

  // In a simulation no time passes between ticks.
  const writeNow = shares => write(driver.advance ? shares : restOfSecond(shares))

  return {
    isFailing: () => failing.size > 0,
    advance: () => call('advance', () => driver.advance?.()),

    /** A read that fails gives no readings. */
    read: () => call('read', readSample) ?? {},

    /** At a tick. */
    write,

    /** Between ticks, for a stop. */
    writeNow,

    /** Between ticks: what is switched off goes off at once, and the rest waits for the next tick. */
    update(shares) {
      const switchesOff = outputs.some(output => shares[output] === 0 && written[output] !== 0)
      if (switchesOff || driver.advance) writeNow(shares)
    },

    switchAllOff: () => write(Object.fromEntries(outputs.map(output => [output, 0]))),
  }
}
