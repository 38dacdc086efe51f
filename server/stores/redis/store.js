import { PREFIX } from './link.js'

const CHANGES = `${PREFIX}changed`

/** Long enough for every relay to be back, and to have put back the records that it had in use. */
const RECOVERY_MS = 10000

const SCRIPTS = {
  replaceRecord: `
    if (redis.call('GET', KEYS[1]) or '') ~= ARGV[2] then return 0 end
    redis.call('SET', KEYS[1], ARGV[3])
    redis.call('PUBLISH', '${CHANGES}', ARGV[1])
    return 1`,
  // The minute's mark stops a relay from putting the record back, should Redis have just restarted.
  releaseRecord: `
    if redis.call('DEL', KEYS[1]) == 0 then return 0 end
    redis.call('SET', KEYS[2], 1, 'EX', 60)
    redis.call('PUBLISH', '${CHANGES}', ARGV[1])
    return 1`,
  recoverRecord: `
    if redis.call('EXISTS', KEYS[2]) == 0 then redis.call('SET', KEYS[1], ARGV[1], 'NX') end
    return redis.call('GET', KEYS[1])`,
  // An allowance's key lives until it is whole again, so no relay's clock matters. ARGV: cost, then burst, everyMs, ...
  spendAllowances: `
    local wait, lives = 0, {}
    for i, key in ipairs(KEYS) do
      local burst, every = ARGV[2 * i], ARGV[2 * i + 1]
      lives[i] = math.max(redis.call('PTTL', key), 0) + every
      wait = math.max(wait, lives[i] - burst * every)
    end
    if wait == 0 and ARGV[1] == '1' then
      for i, key in ipairs(KEYS) do redis.call('SET', key, 1, 'PX', lives[i]) end
    end
    return wait`,
}

const keysOf = id => [`${PREFIX}record:${id}`, `${PREFIX}released:${id}`]

/** The records and counters that several relays share. memory.js describes the methods. */
export function createRedisStore(link) {
  link.always(CHANGES)
  for (const [name, lua] of Object.entries(SCRIPTS)) link.commands.defineCommand(name, { lua })

  function redis() {
    if (!link.up) throw new Error('Redis is away')
    return link.commands
  }
  const run = async (script, keys, ...args) => redis()[script](keys.length, ...keys, ...args)
  const mayBeMissingRecords = () => performance.now() - link.restartSeenAt < RECOVERY_MS

  return {
    read: async (id, inUse) =>
      inUse && mayBeMissingRecords() ? run('recoverRecord', keysOf(id), inUse) : redis().get(keysOf(id)[0]),
    replace: async (id, expected, next) => (await run('replaceRecord', keysOf(id), id, expected ?? '', next)) === 1,
    release: async id => (await run('releaseRecord', keysOf(id), id)) === 1,
    spend: (allowances, cost) =>
      run(
        'spendAllowances',
        allowances.map(({ name }) => `${PREFIX}limit:${name}`),
        cost,
        ...allowances.flatMap(({ burst, everyMs }) => [burst, everyMs]),
      ),
    onChange(listener) {
      link.listener.on('message', (channel, id) => channel === CHANGES && listener(id))
      link.on('up', () => listener())
    },
    mayBeMissingRecords,
    reachable: () => link.up,
    close: () => link.close(),
  }
}
