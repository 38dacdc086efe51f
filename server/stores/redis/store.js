import { createRedisBus } from './bus.js'
import { PREFIX, RedisConnection } from './connection.js'

const CHANGES = `${PREFIX}changed`

const SCRIPTS = {
  replaceRecord: `
    if (redis.call('GET', KEYS[1]) or '') ~= ARGV[2] then return 0 end
    redis.call('SET', KEYS[1], ARGV[3])
    redis.call('PUBLISH', '${CHANGES}', ARGV[1])
    return 1`,
  // A limit's key lives until its bucket is full again, so no relay's clock matters. ARGV: cost, then burst, everyMs, ...
  spendLimits: `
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

const keyOf = id => `${PREFIX}record:${id}`

/** The store and the bus that make several relays one. Valkey serves as well. */
export async function openRedis(url, log) {
  const connection = new RedisConnection(url, log)
  const parts = { store: createRedisStore(connection), bus: createRedisBus(connection, log) }
  await connection.opened()
  return parts
}

/** The records and counters that several relays share. memory.js describes the methods. */
function createRedisStore(connection) {
  connection.alwaysListenOn(CHANGES)
  for (const [name, lua] of Object.entries(SCRIPTS)) connection.commands.defineCommand(name, { lua })

  function redis() {
    if (!connection.up) throw new Error('Redis is away')
    return connection.commands
  }
  const run = async (script, keys, ...args) => redis()[script](keys.length, ...keys, ...args)

  return {
    read: async id => redis().get(keyOf(id)),
    replace: async (id, expected, next) => (await run('replaceRecord', [keyOf(id)], id, expected ?? '', next)) === 1,
    spend: (limits, cost) =>
      run(
        'spendLimits',
        limits.map(({ name }) => `${PREFIX}limit:${name}`),
        cost,
        ...limits.flatMap(({ burst, everyMs }) => [burst, everyMs]),
      ),
    onChange(listener) {
      connection.listener.on('message', (channel, id) => channel === CHANGES && listener(id))
      connection.on('up', () => listener())
    },
    reachable: () => connection.up,
    close: () => connection.close(),
  }
}
