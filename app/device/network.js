import NetInfo from '@react-native-community/netinfo'
import { onNetworkHint } from './browser'

// Left on, netinfo polls a Google address to learn whether the internet is there.
NetInfo.configure({ reachabilityShouldRun: () => false })

/** Calls back with whether there is a network, whenever that or the kind of network changes. */
export function watchNetwork(onChange) {
  let last = null
  const stopHints = onNetworkHint(NetInfo.refresh)
  const stopListening = NetInfo.addEventListener(({ isConnected, type }) => {
    const connected = isConnected !== false
    const changed = last ? last.connected !== connected || last.type !== type : !connected
    last = { connected, type }
    if (changed) onChange(connected)
  })
  return () => {
    stopHints()
    stopListening()
  }
}
