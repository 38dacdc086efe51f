import { createRedisBus } from './bus.js'
import { RedisLink } from './link.js'
import { createRedisStore } from './store.js'

/** The store and the bus that make several relays one. Valkey serves as well. */
export async function openRedis(url, log) {
  const link = new RedisLink(url, log)
  const parts = { store: createRedisStore(link), bus: createRedisBus(link, log) }
  await link.opened()
  return parts
}
