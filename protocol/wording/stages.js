import {
  formatDelta,
  formatPower,
  formatRate,
  formatSpan,
  formatTemperature as degrees,
  formatVolume,
} from './format.js'
import { listed, partName } from './names.js'

/** Why a stage began, or a run ended. */
export const CAUSES = {
  started: () => 'The run was started.',
  resumed: () => 'The run was resumed after a power cut.',
  edited: () => 'The program was changed.',
  taken_over: () => 'The program was taken over by hand.',
  skipped: ({ state }) => `The rest of ${state} was skipped.`,
  stop_pressed: () => 'Stop run was pressed.',
  power_cut: () => 'The run was cut short by a power cut or a restart.',
  cleared: () => 'The run was cleared.',
  reset: () => 'The alarm was reset.',

  vapour_came: ({ boilerC }) => `Vapour came, with the boiler at ${degrees(boilerC)}.`,
  stabilised: ({ waitedS }) => `The column settled for ${formatSpan(waitedS)}.`,
  heads_taken: ({ ml }) => `${formatVolume(ml)} of heads were taken.`,
  too_weak: ({ boilerC }) => `The boiler passed ${degrees(boilerC)} before the heads were all taken.`,
  body_over: ({ boilerC }) => `The boiler reached ${degrees(boilerC)}, where the body ends.`,
  column_stayed_up: ({ waitedS }) => `The column did not come back to its reference in ${formatSpan(waitedS)}.`,
  column_exhausted: ({ mlH }, { rateUnit }) => `The column kept drifting, even at ${formatRate(mlH, rateUnit)}.`,
  boiler_reached: ({ boilerC }) => `The boiler reached ${degrees(boilerC)}.`,
  spent: ({ boilerC, endBoilerC }) =>
    `The boiler stopped getting hotter, on a plateau at ${degrees(boilerC)}, so the alcohol is gone.` +
    (endBoilerC ? ` It would not have reached ${degrees(endBoilerC)}.` : ''),
  tails_left: ({ waitedS }) =>
    `The body is complete. Nobody changed the jar in ${formatSpan(waitedS)}, so the tails stay in the boiler.`,

  never_boiled: ({ endBoilerC }) =>
    `The wash never boiled, and nothing was collected: the end temperature of ${degrees(endBoilerC)} is below its boiling point.`,
  no_body: ({ boilerC }) => `No body was collected: at ${degrees(boilerC)}, the boiler held too little alcohol.`,
  no_vapour_came: ({ boilerC, pct }) =>
    `No vapour came. The boiler stayed at ${degrees(boilerC)}, so ${formatPower(pct)} power is too little for this still.`,
  too_slow: ({ boilerC, waitedS, pct }) =>
    `After ${formatSpan(waitedS)} the boiler was only at ${degrees(boilerC)}, so ${formatPower(pct)} power is too little for this still.`,
  left_on: ({ heatedS }) => `The heater had been on for ${formatSpan(heatedS)} at a stretch, so it was switched off.`,
  nothing_flowed: ({ waitedS }) => `Nothing was collected for ${formatSpan(waitedS)}, so the heater was switched off.`,
  nearly_dry: () => 'Much of the kettle may have boiled away, so the run ended before the element was bare.',
  no_progress: ({ boilerC }) =>
    `The boiler stayed at ${degrees(boilerC)} however much was counted, so the valve may be blocked, or a probe frozen.`,
  unanswered: ({ waitedS }) => `Nobody answered in ${formatSpan(waitedS)}, so the run ended unfinished.`,
  hold_expired: ({ waitedS }) => `Take-off was on hold for ${formatSpan(waitedS)}, so the run ended unfinished.`,
}

const afterBody = hasTails => (hasTails ? 'tails begin' : 'the run ends')

/** What the rules will do next. */
export const NEXT_STEPS = {
  collects_at_boil: () => 'Collecting begins when the wash boils.',
  waits_for_vapour: ({ pct }) => `When vapour reaches the column, it settles at ${formatPower(pct)} power.`,
  takes_off_after: ({ headsMl }) =>
    `Valves shut while the column settles. Then ${headsMl > 0 ? `${formatVolume(headsMl)} of heads` : 'take-off begins'}.`,
  body_after_heads: ({ headsMl }) => `The body begins after ${formatVolume(headsMl)} of heads.`,
  opens_when_steady: () => 'Take-off begins once the column is steady enough to give a reference.',
  opens_when_hot: () => 'Take-off is shut while the column reads cold.',
  body_ends_at: ({ boilerC, hasTails }) =>
    `${hasTails ? 'Tails begin' : 'Ends'} when the boiler reaches ${degrees(boilerC)}.`,
  reopens_at: ({ columnC, leftS, hasTails }) =>
    `Take-off is paused until the column cools to ${formatDelta(columnC)}` +
    (leftS === undefined ? '.' : ` or settles. If not, ${afterBody(hasTails)} in ${formatSpan(leftS)}.`),
  rechecks: ({ leftS }) =>
    `The column drifted. Take-off stays paused for about ${formatSpan(leftS)}, to check the reference against the weather.`,
  ends_at: ({ boilerC, columnC }) =>
    `Ends when the boiler reaches ${degrees(boilerC)}${columnC ? ` and the column ${degrees(columnC)}` : ''}, or gets no hotter.`,
  ends_when_spent: ({ boilerC }) => `Ends when the boiler gets no hotter, which will be short of ${degrees(boilerC)}.`,
  ends_unanswered: ({ leftS }) => `Waiting for you. With no answer, the run ends in ${formatSpan(leftS)}.`,
  ends_held: ({ leftS }) => `Take-off is on hold. Unless it goes on, the run ends in ${formatSpan(leftS)}.`,

  by_hand: ({ sensor, targetC }) =>
    `${sensor ? `PID holds the ${partName(sensor)} at ${degrees(targetC)}` : 'You are in control'}. The alarm limits still apply.`,
  shuts_at({ columnC, deltaC, boilerC }) {
    const byColumn = columnC
      ? `the column reaches ${formatDelta(columnC)}`
      : `the column, once steady, drifts ${formatDelta(deltaC)}`
    const limits = [deltaC && byColumn, boilerC && `the boiler reaches ${degrees(boilerC)}`]
    return `The valve shuts when ${listed(limits.filter(Boolean), 'or')}.`
  },
}
