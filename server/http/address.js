import ipaddr from 'ipaddr.js'
import proxyAddr from 'proxy-addr'
import { SetupError } from '../setupError.js'

/** Who a request is from, for the limits. X-Forwarded-For counts only as far as the `trustProxy` list vouches for it. */
export function createAddressReader(trustProxy) {
  let trusted
  try {
    trusted = proxyAddr.compile(trustProxy)
  } catch (error) {
    throw new SetupError(`TRUST_PROXY takes addresses, ranges or "loopback", with commas between (${error.message}).`)
  }
  return request => {
    const text = proxyAddr(request, trusted)
    if (!ipaddr.isValid(text)) return 'unknown'
    const address = ipaddr.process(text)
    // One IPv6 customer has a whole /64 to choose from.
    return address.kind() === 'ipv6' ? address.parts.slice(0, 4).join(':') : address.toString()
  }
}
