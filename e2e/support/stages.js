import { expect } from '@playwright/test'

export const POT_STILL = { fitted: ['boiler', 'column', 'heater'] }
export const TUN = { fitted: ['mash', 'heater'] }

/** Runs a stand-in's clock on until its status passes the check. */
export function runUntil(standIn, check) {
  for (let step = 0; step < 5000 && !check(standIn.status()); step++) standIn.fastForward(20)
  expect(check(standIn.status()), `${check} in ${standIn.status().state}`).toBeTruthy()
}

/** Runs it on until the Dashboard shows this state. */
export async function runTo(state, { app, standIn }) {
  runUntil(standIn, status => status.state === state)
  await expect(app.shown('state')).toHaveText(state)
}
