const edit = (file, from, to) => ({ file, from, to })

const GATE = 'controller/link/gate.js'
const STOP_QUEUE = 'app/api/stopQueue.js'
const FRESHNESS = 'app/api/freshness.js'

/** Each takes out what keeps a promise. The edits are made as the files load, and never reach the disk. */
export const BREAKAGES = [
  {
    name: 'Waiting stops are not read back after a restart',
    promise: 'a stop is never lost',
    edits: [edit('app/store/stores.js', 'frame: commandMessage', 'frame: z.never()')],
  },
  {
    name: 'A stop is sent only once',
    promise: 'a stop is never lost',
    edits: [edit(STOP_QUEUE, '({ frame }) => link.send(frame)', 'stop => (stop.isSent ||= link.send(stop.frame))')],
  },
  {
    name: 'Nobody is told that a stop could not be saved',
    promise: 'a stop is never lost',
    edits: [edit(STOP_QUEUE, 'onUnsaved()', ';')],
  },
  {
    name: 'An unknown ID ends the pairing',
    promise: 'a stop is never lost',
    edits: [edit('app/api/link.js', "'bad_token') return revoke()", "'unknown_id') return (token = null), revoke()")],
  },
  {
    name: 'A stop leaves other commands to be retried',
    promise: 'a stop comes first',
    edits: [edit('app/api/session.js', 'if (isWaiting) delivery.cancelAll()', '')],
  },
  {
    name: 'The controller has no duplicate check for commands',
    promise: 'nothing acts twice',
    edits: [edit(GATE, '!answers.has(command.id)', 'true')],
  },
  {
    name: 'The controller has no duplicate check for stops',
    promise: 'nothing acts twice',
    edits: [edit(GATE, 'stops.has(id)', 'false')],
  },
  {
    name: 'The controller ignores a command’s deadline',
    promise: 'nothing acts late',
    edits: [edit(GATE, 'upMs() > command.untilMs', 'false')],
  },
  {
    name: 'The server is given no deadline for a core-only controller',
    promise: 'nothing acts late',
    edits: [edit('app/api/delivery.js', '{ ...command.frame, relayByMs }', 'command.frame')],
  },
  {
    name: 'Commands are not numbered',
    promise: 'nothing undoes a newer command',
    edits: [edit(GATE, 'if (seq < Math.max(', 'if (Infinity < Math.max(')],
  },
  {
    name: 'The controller ignores which wait an answer is for',
    promise: 'no answer lands on a later wait',
    edits: [edit('protocol/commands.js', 'unlessSame(waitId, waitOf(status)?.id)', 'null')],
  },
  {
    name: 'A status is dated by its arrival, not by the controller’s ping',
    promise: 'old values never look live',
    edits: [edit(FRESHNESS, 'setMadeAt(timeOf(last, earliest, -DRIFT))', 'setMadeAt(Infinity)')],
  },
  {
    name: 'A status is dated by its arrival, not by the server’s ping',
    promise: 'old values never look live',
    edits: [edit(FRESHNESS, 'serverPings.timeStatus()', 'arrivedAt')],
  },
  {
    name: 'A command with no answer is taken to have failed',
    promise: 'a command’s outcome is told truly',
    edits: [edit('app/api/unconfirmed.js', 'verdictOn(command, status)', "'failed'")],
  },
  {
    name: 'Commands from before the app closed are forgotten',
    promise: 'a command’s outcome is told truly',
    edits: [edit('app/api/session.js', 'unconfirmed.start()', '')],
  },
  {
    name: 'A PID that is not known is shown as off',
    promise: 'the screen says what is so',
    edits: [edit('app/api/knownPid.js', '(pid = null)', '(pid = PID_OFF)')],
  },
  {
    name: 'A core-only run that stops unasked is not announced',
    promise: 'the screen says what is so',
    edits: [edit('app/api/commandNotices.js', '!status.run?.id', 'false')],
  },
  {
    name: 'A leak that is written as text is no leak',
    promise: 'the screen says what is so',
    edits: [edit('protocol/status.js', '!saysNo(value)', 'value === true')],
  },
  {
    name: 'A silent socket is never replaced',
    promise: 'it heals itself',
    edits: [edit('app/api/link.js', 'setTimer(OFFLINE_AFTER_MS + graceMs, reconnect)', 'clearTimeout(timer)')],
  },
  {
    name: 'The controller’s log is never read',
    promise: 'nothing is missed',
    edits: [edit('app/api/historyRequests.js', 'canRequest()', 'false')],
  },
]
