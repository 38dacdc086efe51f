import ipaddr from 'ipaddr.js'
import proxyAddr from 'proxy-addr'
import { SetupError } from '../setupError.js'

const HOME_RANGES = ['loopback', 'private', 'linkLocal', 'uniqueLocal']
const PROXY_HEADER = /forwarded|^via$|(real|client|connecting)-ip$/

/**
 * Reads where a request is from: its `address`, for the limits, and whether it `mayClaim` an ID that the operator has
 * not allowed. X-Forwarded-For counts only as far as the `trustProxy` list vouches for it.
 */
export function createClientReader({ trustProxy = [], newControllers = 'home' }) {
  let trusted
  try {
    trusted = proxyAddr.compile(trustProxy)
  } catch (error) {
    throw new SetupError(`TRUST_PROXY takes addresses, ranges or "loopback", with commas between (${error.message}).`)
  }

  return request => {
    const believedHops = proxyAddr.all(request, trusted)
    const client = believedHops.at(-1)
    const ip = ipaddr.isValid(client) ? ipaddr.process(client) : null
    const atHome = HOME_RANGES.includes(ip?.range()) && !endsAtProxy(request, believedHops)
    return {
      address: ip ? networkOf(ip) : 'unknown',
      mayClaim: newControllers === 'anyone' || (newControllers === 'home' && atHome),
    }
  }
}

/** One IPv6 customer has a whole /64 to choose from. */
const networkOf = ip => (ip.kind() === 'ipv6' ? ip.parts.slice(0, 4).join(':') : ip.toString())

/** Whether the furthest address that can be believed is a proxy's, with its client unknown. */
function endsAtProxy(request, believedHops) {
  if (believedHops.length > 1) return believedHops.length < proxyAddr.all(request).length
  return Object.keys(request.headers).some(name => PROXY_HEADER.test(name))
}
