import os from 'node:os'
import { Option } from 'commander'
import ipaddr from 'ipaddr.js'

export const lanOption = () => new Option('--lan', 'open it to the home network, and print the address for a phone')

const NOT_PRIVATE = ' (not a private address, so the app will not pair over plain http)'

const isPrivate = address => ipaddr.parse(address).range() === 'private'

function networkAddresses(interfaces = os.networkInterfaces()) {
  return Object.values(interfaces)
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address)
}

/** This machine's web address on the home network, if it is on one. */
export function homeAddress(port, interfaces) {
  const address = networkAddresses(interfaces).find(isPrivate)
  return address && `http://${address}:${port}`
}

/** This machine's addresses for a phone, as lines for the terminal. */
export function lanLines(port, interfaces) {
  const addresses = networkAddresses(interfaces)
  const atHome = addresses.filter(isPrivate)
  const line = address => `On a phone:    http://${address}:${port}`
  if (addresses.length === 0) return ['This machine is on no network that a phone could reach.']
  return atHome.length > 0 ? atHome.map(line) : addresses.map(address => line(address) + NOT_PRIVATE)
}

/** Stops cleanly on a signal. `npm run` may deliver one twice, so a repeat changes nothing. */
export function stopOnSignal(stop) {
  let stopping
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= stop()))
}
