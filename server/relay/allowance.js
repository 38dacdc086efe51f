// An allowance is tracked as one number: the time at which it will be whole again (the generic cell rate algorithm).

/** That time, once `cost` more has been spent. */
export const afterSpending = (wholeAt, now, { everyMs }, cost = 1) => Math.max(wholeAt, now) + cost * everyMs

/** How long until an allowance that is whole at `wholeAt` is out of debt. */
export const debtMs = (wholeAt, now, { burst, everyMs }) => Math.max(0, wholeAt - now - burst * everyMs)
