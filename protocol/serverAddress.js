import ipaddr from 'ipaddr.js'
import { SOCKET_PATH } from './messages.js'

const HOME_RANGES = ['loopback', 'private', 'linkLocal', 'uniqueLocal']
// Names that are reserved for one machine or one home network, and that public DNS never serves.
const HOME_NAME = /(^|\.)localhost$|\.local$|\.home\.arpa$/
const SECURE_BY_SCHEME = { 'http:': false, 'ws:': false, 'https:': true, 'wss:': true }
const HOST_NAME = /^([\w-]{1,63}\.)*[\w-]{1,63}\.?$/
const TYPED_HOST = /^(?:\w+:\/\/)?([^:/?#]*)/

/**
 * A phone's `URL` passes hosts that crash its native socket, such as 192.168..20. Any `URL` guesses at a number that is
 * short of a part or starts with a 0, and would send the code to another machine.
 */
function isWellFormed({ hostname, port }, typed) {
  if (port === '0') return false
  if (hostname.startsWith('[')) return ipaddr.IPv6.isValid(hostname.slice(1, -1))
  const isNumeric = /(^|\.)\d+\.?$/.test(hostname)
  if (!isNumeric) return HOST_NAME.test(hostname)
  return ipaddr.IPv4.isValidFourPartDecimal(hostname) && hostname === TYPED_HOST.exec(typed)[1]
}

function isAtHome(hostname) {
  const address = hostname.replace(/^\[|\]$/g, '')
  return ipaddr.isValid(address) ? HOME_RANGES.includes(ipaddr.process(address).range()) : HOME_NAME.test(hostname)
}

/** `{url}` of the socket for an address as a person gives it, or `{problem}`. */
export function readServerAddress(text) {
  const typed = text.trim().toLowerCase()
  if (typed === '') return { problem: 'Enter your server’s address' }
  const hasScheme = typed.includes('://')
  const unreadable = { problem: 'Enter an address such as still.example.com or 192.168.1.20:8080' }

  let address
  try {
    address = new URL(hasScheme ? typed : `ws://${typed}`)
  } catch {
    return unreadable
  }
  const secure = hasScheme ? SECURE_BY_SCHEME[address.protocol] : !isAtHome(address.hostname)
  if (secure === undefined || !isWellFormed(address, typed) || address.username !== '') return unreadable
  if (!secure && !isAtHome(address.hostname)) {
    return { problem: `${address.hostname} is outside your home network, so it must be reached by https` }
  }
  return { url: `${secure ? 'wss' : 'ws'}://${address.host}${SOCKET_PATH}` }
}
