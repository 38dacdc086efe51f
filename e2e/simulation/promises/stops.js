import { EMERGENCY_STOP } from '../../../protocol/commands.js'

export function judgeStops({ world, events, promised }) {
  const mustStop = promised('a stop is never lost')
  const mustComeFirst = promised('a stop comes first')
  // Those that were pressed and have not acted. One that acts does the work of all that came before it.
  let owed = []
  let stopCount = 0
  const stopCountAtFirstTry = new Map()

  events.on('stopPressed', ({ id }) => {
    owed.push(id)
    stopCount += 1
  })

  events.on('carriedOut', ({ id, name }) => {
    if (name !== EMERGENCY_STOP) return
    owed = owed.slice(owed.indexOf(id) + 1)
    events.once('report', () => {
      const { heater, valveA, valveB } = world.standIn.still.outputs()
      mustStop(heater + valveA + valveB === 0, 'the heater or a valve was left on')
    })
  })

  events.on('appKilled', () => {
    const wasWarned = world.phone.notices.get().banners.some(({ title }) => title.includes('could not be saved'))
    if (wasWarned) owed = []
  })

  events.on('phoneSent', text => {
    const { op, id, name } = JSON.parse(text)
    if (op !== 'cmd' || name === EMERGENCY_STOP || name === 'ping') return
    mustComeFirst(owed.length === 0, `${name} was sent while a stop waited`)
    if (!stopCountAtFirstTry.has(id)) stopCountAtFirstTry.set(id, stopCount)
    mustComeFirst(stopCountAtFirstTry.get(id) === stopCount, `${name} was retried after a stop`)
  })

  events.on('look', ({ stopWaiting }) => mustStop(stopWaiting || owed.length === 0, 'an undelivered stop is not shown'))

  return () => mustStop(owed.length === 0 && !world.session.snapshot().stopWaiting, 'a stop was never delivered')
}
