import { z } from 'zod'
import { MIN_SECRET_LENGTH } from '../server/secret.js'
import { SetupError } from '../server/setupError.js'
import { dataDir } from './dataDir.js'

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent']
const NEW_CONTROLLERS = ['home', 'allowed', 'anyone']
const NOT_A_PORT = 'must be a whole number from 0 to 65535'

const oneOf = words =>
  z
    .string()
    .toLowerCase()
    .pipe(z.enum(words, `must be one of ${words.join(', ')}`))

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
  NEW_CONTROLLERS: oneOf(NEW_CONTROLLERS).optional(),
  LOG_LEVEL: oneOf(LOG_LEVELS).optional(),
})

export const SETTINGS_HELP = `
Settings, from the environment:
  PORT             the port to listen on (default 8080; 0 takes any free one)
  HOST             the address to listen on (default 127.0.0.1)
  DATA_DIR         where the pairing records and the secret are kept
                   (now ${dataDir()})
  NEW_CONTROLLERS  whose new controllers are taken: "home" (default) takes those
                   at a home address and those named with "allow"; "allowed"
                   only the latter; "anyone" opens a public relay
  TRUST_PROXY      proxies whose X-Forwarded-For is believed: addresses, ranges
                   or "loopback", with commas between (default none)
  REDIS_URL        a Redis or Valkey through which several relays act as one
  SERVER_SECRET    signs records and tokens; needed with REDIS_URL, the same on
                   every relay (default: made on first start, in DATA_DIR)
  LOG_LEVEL        ${LOG_LEVELS.join(', ')}
  WEB_DIR          another folder to serve the web interface from`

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
    newControllers: data.NEW_CONTROLLERS,
    logLevel: data.LOG_LEVEL,
  }
}
