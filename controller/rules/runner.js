import { isDeepStrictEqual } from 'node:util'
import { changesBetween } from '../../protocol/changes.js'
import { stagesOf, withDefaults } from './programs/index.js'
import { newId, newRun } from './saved.js'

const newProgress = () => ({ seconds: 0, answered: [] })

/** Takes a run through its stages, from its start to its end. */
export function createRunner(context) {
  const { saved, emit, kettle, heater, power, takeoff, cooling, jars, waits, column, depletion } = context
  const progressOf = key => (saved.run.progress[key] ??= newProgress())
  const buildStages = () => stagesOf(saved.run, { ...context, progressOf })

  let stages = []
  // These three are null unless a run is under way.
  let stage = null
  let stageId = null
  let cause = null

  const progress = () => progressOf(stage.key)
  const keyed = key => stages.find(candidate => candidate.key === key)
  const isSkipped = ({ key, isSkipped }) => isSkipped(saved.run.progress[key] ?? newProgress())

  function setState(state, { code, figures }) {
    saved.state = state
    emit('stage_change', code, figures)
  }

  function enter(next, why) {
    stage = next
    stageId = newId()
    cause = why
    saved.run.stageKey = stage.key
    if (progress().isDone && !stage.keepsProgress) saved.run.progress[stage.key] = newProgress()
    delete progress().isDone
    power.chooseForStage(null)
    setState(stage.state, why)
    stage.begin(progress())
  }

  /** Outputs go off first, so that nothing which follows can leave one on. */
  function end(state, endReason, why) {
    heater.hold(null)
    heater.setPower(0)
    heater.step(0)
    takeoff.shutAll()
    waits.clear()
    stage = stageId = cause = null

    const isUnderWay = saved.run?.endReason === null
    // The jars of a run that may be resumed are still in their places.
    if (isUnderWay && endReason !== 'connection_lost') jars.closeAll()
    if (state !== 'emergency') cooling.windDown()
    setState(state, why)
    if (!isUnderWay) return
    const { code, figures, missedAim, gaveUp } = why
    Object.assign(saved.run, { endReason, endCause: { code, figures, missedAim: Boolean(missedAim || gaveUp) } })
  }

  function finish(ending) {
    const why = stage.explain(ending)
    if (why.waterC) context.boilingPoint.learn(why.waterC)
    if (why.gaveUp) end('stopped', 'user_stop', why)
    else end('finished', 'completed', why)
  }

  function goOnFrom(index, why) {
    const next = stages.slice(index).find(candidate => !isSkipped(candidate))
    if (next) enter(next, why)
    else finish(why)
  }

  function leaveStage(why) {
    stage.end(progress())
    progress().isDone = true
    if (why.endsRun || why.gaveUp) finish(why)
    else goOnFrom(stages.indexOf(stage) + 1, why)
  }

  function heatUp() {
    kettle.reset(saved.run.kettle ?? undefined)
    depletion.reset()
    column.clearReference()
    context.boilingPoint.setAzeotrope(null)
    cooling.beginRun()
    stages = buildStages()
  }

  function steer() {
    stage.steer(progress())
    if (saved.run.mode !== 'manual') power.follow(stage.powerPct(progress()))
    const wait = stage.waitFor(progress())
    waits.update(wait ? { ...wait, stageKey: stage.key } : null)

    const outcome = stage.outcome(progress())
    if (!outcome) return
    leaveStage(outcome)
    if (stage) steer()
  }

  return {
    end,
    setState,
    progress,
    stage: () => stage,
    stageId: () => stageId,
    cause: () => cause,
    skip: () => leaveStage({ code: 'skipped', figures: { state: stage.state } }),

    /** Those that the run has been through, is in, or will come to. */
    stages: () => stages.filter(each => each === stage || saved.run.progress[each.key]?.isDone || !isSkipped(each)),

    start(id, mode, program) {
      saved.run = newRun(id, mode, program)
      heatUp()
      goOnFrom(0, { code: 'started' })
    },

    resume() {
      Object.assign(saved.run, { endReason: null, endCause: null })
      heatUp()
      const { key, resumeAt = key } = keyed(saved.run.stageKey)
      enter(keyed(resumeAt), { code: 'resumed' })
      // There may be no jar under a valve that was on hold.
      waits.hold(saved.run.isHeld)
    },

    edit(program) {
      const { run } = saved
      const [before, after] = [run.program, program].map(each => withDefaults(run.mode, each))
      run.program = program
      if (isDeepStrictEqual(before, after)) return
      for (const change of changesBetween(before, after)) {
        emit('command', 'program_changed', change)
        if (/powerPct$/i.test(change.name)) power.forgetChoices()
        if (change.name === 'jarMl') run.jarMl = change.to
      }

      const oldStage = stage
      const keysLeft = stages.slice(stages.indexOf(stage)).map(({ key }) => key)
      stages = buildStages()
      const sameStage = keyed(oldStage.key)
      const target = keyed(oldStage.movesTo(after) ?? keysLeft.find(keyed))
      if (target === sameStage) {
        stage = sameStage
        stage.begin(progress())
      } else {
        oldStage.end(progress())
        enter(target, { code: 'edited' })
      }
    },

    /** The stage is not ended, so that every output stays as it is. */
    takeOver() {
      saved.run.mode = 'manual'
      stages = buildStages()
      enter(stages[0], { code: 'taken_over' })
    },

    answerWait(fraction) {
      const { code, valve } = waits.current()
      waits.answer()
      if (valve) jars.swap(valve, fraction)
      else progress().answered.push(code)
    },

    step(dtS) {
      if (dtS > 0) {
        if (!waits.isWaiting()) progress().seconds += dtS
        stage.tick(progress())
      }
      steer()
      const ending = stage && (waits.expiry() ?? depletion.ending())
      if (ending) finish(ending)
    },
  }
}
