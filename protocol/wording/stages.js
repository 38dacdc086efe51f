import { formatTemperature } from './format.js'

/** Why a stage began, or a run ended. */
export const CAUSES = {
  started: () => 'The run was started.',
  stop_pressed: () => 'Stop run was pressed.',
  boiler_reached: ({ boilerC }) => `The boiler reached ${formatTemperature(boilerC)}.`,
}

/** What the rules will do next. */
export const NEXT_STEPS = {
  ends_at: ({ boilerC }) => `Ends when the boiler reaches ${formatTemperature(boilerC)}.`,
}
