const SECOND = 1000
const MINUTE = 60 * SECOND

/** An allowance lets `burst` through at once, and one more every `everyMs`. docs/hosting.md explains each limit. */
export const LIMITS = {
  // Past this the relay stops reading a socket for a while; it drops nothing. A frame counts once per started KiB.
  frames: { burst: 5000, everyMs: 1 },
  // Past this a phone's commands are refused, all but the emergency stop. Counted like frames.
  commands: { burst: 500, everyMs: 5 },
  wrongCodesPerId: { burst: 5, everyMs: 5 * MINUTE },
  wrongCodesPerAddress: { burst: 30, everyMs: 5 * MINUTE },
  newIdsPerAddress: { burst: 20000, everyMs: 10 * SECOND },
  newCodesPerId: { burst: 30, everyMs: MINUTE },
  strangersPerAddress: 15000,
  unsentBytes: 1024 * 1024,
  joinWithinMs: 15 * SECOND,
  // A controller speaks every 5 s. A phone mostly listens, and notices a dead socket by itself.
  pingControllerAfterMs: 10 * SECOND,
  pingPhoneAfterMs: 30 * SECOND,
  pongWithinMs: 10 * SECOND,
}
