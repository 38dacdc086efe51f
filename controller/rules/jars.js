import { outletOf, partOf } from '../../protocol/equipment.js'
import { MAX_JARS } from '../../protocol/status.js'
import { hundredths, tenths } from './rounding.js'

/** Where a still with no valve pours. */
const SPOUT = 'spout'

const emptyJar = number => ({
  number,
  ml: 0,
  // Null once any of it came at a strength that could not be trusted.
  ethanolMl: 0,
  fromS: null,
  lastS: null,
  boilerFromC: null,
  boilerToC: null,
  columnFromC: null,
  columnToC: null,
})

export const reportJar = jar => ({
  number: jar.number,
  fraction: jar.fraction,
  outlet: jar.outlet,
  ml: tenths(jar.ml),
  abv: jar.ethanolMl === null || jar.ml === 0 ? null : Math.round((100 * jar.ethanolMl) / jar.ml),
  fromS: jar.fromS,
  toS: jar.valve ? null : jar.lastS,
  boilerFromC: jar.boilerFromC,
  boilerToC: jar.boilerToC,
  columnFromC: jar.columnFromC,
  columnToC: jar.columnToC,
})

/**
 * The run's jars. Each product valve fills at most one at a time, which has that `valve` until it is closed.
 * A jar's `fraction` is the user's to name; `pouredAs` is what the run took it for.
 */
export function createJars({ saved, settings, has, emit, probes, vapour }) {
  const outletFor = valve => (has(partOf(valve, settings())) ? outletOf(valve, settings()) : null)
  const contentsAt = valve => saved.run.contents[outletFor(valve) ?? SPOUT]
  const openAt = valve => saved.run.jars.find(jar => jar.valve === valve)
  const numbered = number => saved.run.jars.find(jar => jar.number === number)

  function add() {
    const { jars } = saved.run
    jars.push(emptyJar((jars.at(-1)?.number ?? 0) + 1))
    const oldestClosed = jars.findIndex(jar => !jar.valve)
    if (jars.length > MAX_JARS) jars.splice(oldestClosed, 1)
    return jars.at(-1)
  }

  /** An empty jar is not worth a record, and stays to be used for whatever comes next. */
  function close(jar) {
    if (!jar?.valve || jar.ml === 0) return
    jar.valve = null
    emit('valve', 'jar_closed', reportJar(jar), jar.ml)
  }

  /** Makes this valve's jar the present one. Another fraction, or another outlet, starts a new record. */
  function select(valve, fraction = openAt(valve)?.pouredAs ?? (valve === 'heads' ? 'heads' : 'body')) {
    const outlet = outletFor(valve)
    const before = openAt(valve)
    if (before?.pouredAs !== fraction || before?.outlet !== outlet) close(before)

    const jar = openAt(valve) ?? saved.run.jars.find(({ ml }) => ml === 0) ?? add()
    Object.assign(jar, { valve, outlet, pouredAs: fraction }, !jar.isNamed && { fraction })
    saved.run.jar = jar.number
    return jar
  }

  function setFraction(number, fraction) {
    const jar = numbered(number)
    if (jar.valve) jar.isNamed = true
    if (jar.fraction === fraction) return
    const { collectedMl } = saved.run
    collectedMl[jar.fraction] = Math.max(0, collectedMl[jar.fraction] - jar.ml)
    collectedMl[fraction] += jar.ml
    jar.fraction = fraction
    emit('command', 'fraction_set', { number, fraction })
  }

  return {
    select,
    setFraction,
    presentValve: () => numbered(saved.run.jar)?.valve ?? 'takeoff',
    closeAt: valve => close(openAt(valve)),

    /** The fraction in the vessel under this valve, which stands there until someone says that they changed it. */
    fractionAt: valve => contentsAt(valve)?.fraction ?? null,

    roomMl: valve => (saved.run.jarMl ?? Infinity) - (contentsAt(valve)?.ml ?? 0),

    pour(valve, ml) {
      const { run } = saved
      const jar = openAt(valve) ?? select(valve)
      const abv = vapour.strength()?.vapourAbv ?? null
      jar.ml += ml
      jar.ethanolMl = abv === null || jar.ethanolMl === null ? null : jar.ethanolMl + (ml * abv) / 100
      jar.lastS = run.elapsedS
      jar.boilerToC = hundredths(probes.smoothC('boiler'))
      jar.columnToC = hundredths(probes.smoothC('column'))
      jar.fromS ??= jar.lastS
      jar.boilerFromC ??= jar.boilerToC
      jar.columnFromC ??= jar.columnToC

      run.collectedMl[jar.fraction] += ml
      run.contents[jar.outlet ?? SPOUT] = { fraction: jar.pouredAs, ml: (contentsAt(valve)?.ml ?? 0) + ml }
    },

    /** An empty jar has been put under this valve. By hand, it is of the same fraction as the last unless named. */
    swap(valve, fraction) {
      const { pouredAs, isNamed, fraction: namedAs } = openAt(valve) ?? {}
      close(openAt(valve))
      delete saved.run.contents[outletFor(valve) ?? SPOUT]
      const jar = select(valve, pouredAs)
      const name = fraction ?? (isNamed && saved.run.mode === 'manual' ? namedAs : undefined)
      if (name) Object.assign(jar, { fraction: name, isNamed: true })
    },

    closeAll() {
      const { run } = saved
      run.jars.forEach(close)
      run.jars = run.jars.filter(({ ml }) => ml > 0)
      run.jar = null
    },
  }
}
