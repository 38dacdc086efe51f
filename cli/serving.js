import os from 'node:os'
import { Option } from 'commander'
import ipaddr from 'ipaddr.js'

export const lanOption = () => new Option('--lan', 'open it to the home network, and print the address for a phone')

/** This machine's addresses on private networks, as lines for the terminal. */
export function lanLines(port) {
  const lines = Object.values(os.networkInterfaces())
    .flat()
    .filter(({ family, address }) => family === 'IPv4' && ipaddr.parse(address).range() === 'private')
    .map(({ address }) => `On a phone:    http://${address}:${port}`)
  return lines.length > 0 ? lines : ['This machine has no address on a home network.']
}

/** Stops cleanly on a signal. `npm run` may deliver one twice, so a repeat changes nothing. */
export function stopOnSignal(stop) {
  let stopping
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= stop()))
}
