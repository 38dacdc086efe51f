import assert from 'node:assert/strict'
import { controlOf, EMERGENCY_STOP } from '../../protocol/commands.js'
import { COMMAND_TRIES, OFFLINE_AFTER_MS } from '../../protocol/timing.js'

const now = () => performance.now()
const SLACK_MS = 600

/** Sees every frame at both ends, and holds the app to its promises. Faults are collected, as timers would hide them. */
export function createReferee({ heaterIsOff }) {
  const faults = []
  const must = (holds, fault) => holds || faults.push(`${Math.round(now())} ms: ${fault}`)
  const commands = new Map()
  const stops = []
  const madeAt = new Map()
  const ratesSet = new Set()
  const newestActed = new Map()
  const runs = new Map()
  let quickest = new Map()
  const sawAlarmIn = new Set()

  const keyOf = ({ bootId, upMs }) => `${bootId}/${upMs}`
  const isStop = frame => frame.name === EMERGENCY_STOP
  const unconfirmedStop = () => stops.at(-1)?.confirmed === false

  function noteAct(id) {
    const stop = stops.find(each => each.id === id)
    if (stop && !stop.acted) must(heaterIsOff(), 'a stop was acknowledged with the heater on')
    if (stop) stop.acted = true
    const command = commands.get(id)
    if (!command || command.acted) return
    command.acted = true
    const { name, args, sender, seq } = command.frame
    must(!command.failed, `${name} acted after the app gave up on it`)
    const control = `${sender}/${controlOf(name, args)}`
    must(seq > (newestActed.get(control) ?? 0), `${name} acted after a newer one`)
    newestActed.set(control, seq)
  }

  function noteRun({ run, powerPct }) {
    const known = runs.get(run.id) ?? { kWh: 0, steps: 1, elapsedS: 0, powerPct: 0 }
    const kWh = known.kWh + (3 * (known.powerPct / 100) * (run.elapsedS - known.elapsedS)) / 3600
    runs.set(run.id, { ...run, kWh, powerPct, steps: known.steps + Number(powerPct !== known.powerPct) })
  }

  return {
    atController: {
      received() {},
      sent(frame) {
        if (frame.op === 'ack') noteAct(frame.id)
        if (frame.op === 'status') madeAt.set(keyOf(frame), now())
        if (frame.op === 'status' && frame.run) noteRun(frame)
        if (frame.op === 'event' && frame.type === 'setpoint' && frame.value > 100) {
          must(!ratesSet.has(frame.value), `the rate ${frame.value} was set twice`)
          ratesSet.add(frame.value)
        }
      },
    },

    atPhone: {
      sent(frame) {
        if (frame.op !== 'cmd' || isStop(frame)) return
        must(!unconfirmedStop(), `${frame.name} was sent while a stop waited`)
        if (frame.name === 'get_history') return
        const command = commands.get(frame.id) ?? { frame, tries: 0, stopsBefore: stops.length }
        commands.set(frame.id, command)
        must(++command.tries <= COMMAND_TRIES, `${frame.name} was tried ${command.tries} times`)
        must(command.stopsBefore === stops.length, `${frame.name} was retried after a stop`)
      },
      received(frame) {
        if (frame.op === 'ack' && stops.at(-1)?.id === frame.id) stops.at(-1).confirmed = true
        if (frame.op !== 'status') return
        const trip = now() - madeAt.get(keyOf(frame))
        quickest.set(frame.bootId, Math.min(trip, quickest.get(frame.bootId) ?? Infinity))
      },
    },

    stopPressed: ({ id }) => stops.push({ id, acted: false, confirmed: false }),
    appRestarted: () => (quickest = new Map()),

    settled({ id, status, reason }) {
      const command = commands.get(id)
      if (status === 'acked' && command) must(command.acted, 'a command was shown as done that was not')
      if (status === 'failed' && command) command.failed = reason
    },

    /** Called all through a scenario, with what the screen would show and what the controller would say. */
    look(snapshot, truth) {
      if (truth?.run) noteRun(truth)
      if (snapshot.alarm && snapshot.status?.run) sawAlarmIn.add(snapshot.status.run.id)
      must(snapshot.stopWaiting || !unconfirmedStop(), 'an undelivered stop was not shown')
      if (!snapshot.live) return
      // No clock can tell how long the quickest status of a boot was on its way.
      const ageMs = now() - madeAt.get(keyOf(snapshot.status)) - quickest.get(snapshot.status.bootId)
      must(ageMs <= OFFLINE_AFTER_MS + SLACK_MS, `values ${Math.round(ageMs)} ms old were shown as live`)
    },

    announced: ({ key }) => sawAlarmIn.add(key.split('/').at(-1)),

    /** Once everything has healed and the last run has ended. */
    async conclude({ snapshot, readRun }) {
      must(snapshot.connection === 'online', `it did not heal: ${snapshot.connection}`)
      must(!snapshot.stopWaiting && stops.at(-1)?.acted !== false, 'a stop was lost')
      must(Object.keys(snapshot.pending).length === 0, 'a command is still pending')
      for (const [id, truth] of runs) {
        const { run, readings, events } = (await readRun(id)) ?? {}
        must(run, `a ${truth.endReason} run was missed`)
        if (!run) continue
        must(run.endReason === truth.endReason, `a ${truth.endReason} run was stored as ${run.endReason}`)
        must(run.endReason !== 'emergency' || sawAlarmIn.has(id), 'an alarm went untold')
        const times = [0, ...readings.map(({ atS }) => atS), truth.elapsedS]
        must(
          times.every((atS, index) => index === 0 || atS - times[index - 1] < 10),
          `readings have a gap: ${times}`,
        )
        const logged = events.filter(event => Number.isInteger(event.seq)).length
        must(logged === truth.eventCount, `${logged} of ${truth.eventCount} events were stored`)
        // Each change of power can be placed up to one reading off.
        const errorKWh = Math.abs(run.energyKWh - truth.kWh)
        must(errorKWh <= (truth.steps * 3 * 10) / 3600, `energy is ${run.energyKWh}, not ${truth.kWh}`)
      }
      assert.deepEqual(faults, [])
      return { commands: commands.size, stops: stops.length, runs: runs.size }
    },

    problem: text => must(false, text),
  }
}
