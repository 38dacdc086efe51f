const SECOND = 1000
const MINUTE = 60 * SECOND
const KIB = 1024
const MIB = 1024 * KIB

/** A rate lets `burst` through at once, and one more every `everyMs`. docs/hosting.md explains each limit. */
export const LIMITS = {
  // Past this the relay stops reading a socket for a while; it drops nothing. Frames count by `costOf`.
  frames: { burst: 5000, everyMs: 1 },
  // A phone has a little of its own, and shares more with the controller's other phones. Past both, only its
  // emergency stops and pings are read.
  commandsPerPhone: { burst: 50, everyMs: 200 },
  commandsPerId: { burst: 2000, everyMs: 5 },
  unansweredCommands: 16,
  commandWaitMs: 3 * SECOND,
  waitingHistoryRequests: 500,
  waitingBytesPerPhone: MIB,
  // Each phone that joins brings a status, and one that joins over and over must not fill the controller's link.
  statusRequestsPerId: { burst: 30, everyMs: 200 },
  answerWithinMs: 10 * SECOND,

  wrongCodesPerId: { burst: 5, everyMs: 5 * MINUTE },
  wrongCodesPerAddress: { burst: 30, everyMs: 5 * MINUTE },
  newIdsPerAddress: { burst: 20000, everyMs: 10 * SECOND },
  newCodesPerId: { burst: 30, everyMs: MINUTE },

  phonesPerController: 20,
  // How long a phone over that limit may stay, to deliver a stop.
  surplusPhoneMs: 3 * SECOND,
  unjoinedPerAddress: 15000,
  framesBeforeJoining: 100,
  joinFrameBytes: 4 * KIB,
  unsentBytesPerSocket: MIB,
  bufferedBytesInAll: 16 * MIB,

  joinWithinMs: 15 * SECOND,
  // A controller speaks every 5 s. A phone mostly listens, and notices a dead socket by itself.
  pingControllerAfterMs: 10 * SECOND,
  pingPhoneAfterMs: 30 * SECOND,
  pongWithinMs: 10 * SECOND,
}
