function listen(types, listener) {
  types.forEach(type => window.addEventListener(type, listener))
  return () => types.forEach(type => window.removeEventListener(type, listener))
}

export const onOtherTabWrite = onKey => listen(['storage'], ({ key }) => key && onKey(key))

// In Chromium netinfo listens only to `navigator.connection`, which stays quiet about some losses of the network.
export const onNetworkHint = onHint => listen(['online', 'offline'], () => onHint())
