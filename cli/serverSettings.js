import { z } from 'zod'
import { MIN_SECRET_LENGTH } from '../server/secret.js'
import { SetupError } from '../server/setupError.js'
import { dataDir } from './dataDir.js'

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent']
const NOT_A_PORT = 'must be a whole number from 0 to 65535'

// The messages never quote the value, since two of these hold secrets.
const environment = z.object({
  PORT: z.string().regex(/^\d+$/, NOT_A_PORT).transform(Number).pipe(z.number().max(65535, NOT_A_PORT)).optional(),
  HOST: z.string().optional(),
  REDIS_URL: z.url({ protocol: /^rediss?$/, error: 'must look like redis://host:6379' }).optional(),
  SERVER_SECRET: z
    .string()
    .min(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters. Make one with: openssl rand -hex 32`)
    .optional(),
  TRUST_PROXY: z
    .string()
    .transform(list => list.split(/[\s,]+/))
    .optional(),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`))
    .optional(),
})

export const SETTINGS_HELP = `
Settings, from the environment:
  PORT           the port to listen on (default 8080; 0 takes any free one)
  HOST           the address to listen on (default 127.0.0.1)
  DATA_DIR       where the pairing records and the secret are kept
                 (now ${dataDir()})
  TRUST_PROXY    proxies whose X-Forwarded-For is believed: addresses, ranges
                 or "loopback", with commas between (default none)
  REDIS_URL      a Redis or Valkey through which several relays act as one
  SERVER_SECRET  signs records and tokens; needed with REDIS_URL, the same on
                 every relay (default: made on first start, in DATA_DIR)
  LOG_LEVEL      ${LOG_LEVELS.join(', ')}
  WEB_DIR        another folder to serve the web interface from`

/** What `startServer` takes, from the environment and the `--lan` option. An empty variable counts as unset. */
export function serverSettings({ lan } = {}) {
  const given = Object.keys(environment.shape).map(name => [name, process.env[name]?.trim() || undefined])
  const { data, error } = environment.safeParse(Object.fromEntries(given))
  if (error) throw new SetupError(error.issues.map(({ path, message }) => `${path[0]} ${message}`).join('\n'))
  return {
    port: data.PORT,
    host: lan ? '0.0.0.0' : data.HOST,
    dataDir: dataDir(),
    redisUrl: data.REDIS_URL,
    secret: data.SERVER_SECRET,
    trustProxy: data.TRUST_PROXY,
    logLevel: data.LOG_LEVEL,
  }
}
