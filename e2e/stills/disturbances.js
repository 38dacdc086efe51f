import { SENSORS } from '../../protocol/equipment.js'

/** Pours a share of the kettle's filling in, over some seconds, once `isTime`. */
function pours({ share, tempC, overS }, isTime) {
  let pouredS = 0
  return record => {
    if (pouredS >= overS || (pouredS === 0 && !isTime(record))) return
    pouredS += 1
    record.still.addWater((share * record.drawn.options.litres) / overS, tempC)
  }
}

const inTun = ({ probe }) => probe === 'mash'
const intoRun = ({ second }) => second === 400
const intoHold = ({ heldS }) => heldS === 180

/** Ordinary things that people and sound probes do. None is cause for an alarm; those that `upset` spoil a hold. */
export const DISTURBANCES = {
  'leaves it alone': { meddler: () => () => {} },
  'adds cold grain': {
    suits: inTun,
    upsets: true,
    meddler: ({ between }) => pours({ share: 0.15, tempC: 15, overS: between(1, 240) }, intoHold),
  },
  'adds boiling water': {
    suits: inTun,
    upsets: true,
    meddler: ({ between, pick }) => pours({ share: 0.2, tempC: 90, overS: between(1, 90) }, pick([intoHold, intoRun])),
  },
  'tops up': {
    upsets: true,
    meddler({ between }) {
      const atC = between(35, 97)
      const isTime = ({ still, endedAtS }) => endedAtS === null && still.temperatures().boiler >= atC
      return pours({ share: between(0.05, 0.3), tempC: 12, overS: between(1, 120) }, isTime)
    },
  },
  'lifts the lid': {
    suits: inTun,
    upsets: true,
    meddler({ between }) {
      const [fromS, forS] = [between(300, 5000), between(60, 600)]
      return ({ still, second }) => (still.faults.lid = second > fromS && second < fromS + forS)
    },
  },
  'leaves the boiler probe on the bench': {
    suits: inTun,
    meddler: () => record => record.still.faults.inRoom.add('boiler'),
  },
  'has a bad bus': {
    meddler:
      ({ pick }) =>
      ({ still, second }) => {
        if (second === 0) for (const sensor of SENSORS) still.faults.dropping.add(sensor)
        if (second % 97 === 0) still.faults.spikeC.set(pick(SENSORS), pick([0, 85, 88, 100, 120, -127, 23]))
      },
  },
}
