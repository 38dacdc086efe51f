import fs from 'node:fs'
import path from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { readAttribute, RUN_SETUP, writeAttribute } from './sysfs.js'

/** Fully on is renewed each second. This bridges a late renewal, and still ends within 2 s of the last one. */
const FULLY_ON_MS = 1500

/** A trigger's files belong to root until udev has seen them appear. */
const UDEV_WAIT_MS = 10000
const UDEV_POLL_MS = 100

/** Always a whole number: a pattern that the kernel refuses cancels the timer and leaves the pin on. */
function pulseMs(share) {
  if (!Number.isFinite(share) || share <= 0) return 0
  return share >= 1 ? FULLY_ON_MS : Math.round(share * 1000)
}

/** Pairs of level and time. A level is repeated with a time of 0 to make a step, where the kernel would fade. */
const patternFor = ms => (ms > 0 ? `1 ${ms} 1 0 0 1 0 0` : '0 1 0 0')

/** An LED-class device whose "pattern" trigger times each pulse in the kernel, so that it ends without this process. */
function createOutput(folder) {
  const file = name => path.join(folder, name)
  let patternFile = null

  function startPulse(target, ms) {
    writeAttribute(target, patternFor(ms))
    writeAttribute(file('repeat'), 1)
  }

  function selectTrigger() {
    if (!readAttribute(file('trigger')).includes('[pattern]')) writeAttribute(file('trigger'), 'pattern')
    // Newer kernels add a high-resolution timer. The ordinary one makes a pulse up to 30 ms too long.
    const target = file(fs.existsSync(file('hr_pattern')) ? 'hr_pattern' : 'pattern')
    // `repeat` starts as "for ever", and writing it replays the last pattern. So the first pattern is "off".
    startPulse(target, 0)
    return target
  }

  return function setShare(share) {
    patternFile ??= selectTrigger()
    try {
      startPulse(patternFile, pulseMs(share))
    } catch (error) {
      // The timer may have been cancelled with the pin on. This turns it off, and also removes the trigger.
      writeAttribute(file('brightness'), 0)
      patternFile = null
      throw error
    }
  }
}

/** The kernel took its pins at boot, so a pin that was edited since would work the wrong wire. */
function checkPin(name, folder, { gpio, activeLow }) {
  const property = path.join(folder, 'device/of_node/led/gpios')
  if (!fs.existsSync(property)) return
  const cells = fs.readFileSync(property)
  const booted = { gpio: cells.readUInt32BE(4), activeLow: (cells.readUInt32BE(8) & 1) === 1 }
  if (booted.gpio === gpio && booted.activeLow === activeLow) return
  const level = booted.activeLow ? 'low' : 'high'
  throw new Error(`The ${name} output has changed since the Pi started with GPIO${booted.gpio} ${level}. ${RUN_SETUP}`)
}

async function openOutput(sys, name, pin) {
  const folder = path.join(sys, 'class/leds', name)
  if (!fs.existsSync(folder)) throw new Error(`The ${name} output is missing: there is no ${folder}. ${RUN_SETUP}`)
  checkPin(name, folder, pin)
  if (!/\bpattern\b/.test(readAttribute(path.join(folder, 'trigger')))) {
    throw new Error(`The kernel module ledtrig-pattern, which times the outputs, is not loaded. ${RUN_SETUP}`)
  }

  const setShare = createOutput(folder)
  for (let waitedMs = 0; ; waitedMs += UDEV_POLL_MS) {
    try {
      setShare(0)
      return setShare
    } catch (error) {
      if (error.code !== 'EACCES') throw new Error(`The ${name} output failed (${error.message}). ${RUN_SETUP}`)
      if (waitedMs >= UDEV_WAIT_MS) {
        throw new Error(`Only root and the controller's own service may write to ${error.path}. ${RUN_SETUP}`)
      }
      await sleep(UDEV_POLL_MS)
    }
  }
}

/** Opens the outputs with all of them off. In `write`, one that fails is turned off, and the others still obey. */
export async function openOutputs(sys, pins) {
  const outputs = new Map()
  for (const [name, pin] of Object.entries(pins)) outputs.set(name, await openOutput(sys, name, pin))

  function write(shares) {
    const failures = []
    for (const [name, setShare] of outputs) {
      try {
        setShare(shares[name])
      } catch (error) {
        failures.push(`The ${name} output failed (${error.message}).`)
      }
    }
    if (failures.length > 0) throw new Error(failures.join(' '))
  }

  return { write }
}
