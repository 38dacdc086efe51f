function listen(types, listener) {
  types.forEach(type => window.addEventListener(type, listener))
  return () => types.forEach(type => window.removeEventListener(type, listener))
}

export const onOtherTabWrite = onKey => listen(['storage'], ({ key }) => key && onKey(key))

// In Chromium netinfo listens only to `navigator.connection`, which stays quiet about some losses of the network.
export const onNetworkHint = onHint => listen(['online', 'offline'], () => onHint())

const soundListeners = new Set()
const firstTap = new AbortController()

/** Browsers refuse sound and vibration until the user has tapped the page or pressed a key. */
export const maySound = () => firstTap.signal.aborted

/** Calls back within that first tap, which is the only moment at which Safari unlocks a sound. */
export function onSoundPermitted(listener) {
  soundListeners.add(listener)
  return () => soundListeners.delete(listener)
}

function allowSound(event) {
  // Escape and the modifier keys don't count with the browser.
  if (!event.isTrusted || navigator.userActivation?.hasBeenActive === false) return
  firstTap.abort()
  for (const listener of soundListeners) listener()
}

// A click comes once the finger has lifted, so whatever moves because of it cannot spoil the tap.
for (const type of ['click', 'keydown'])
  window.addEventListener(type, allowSound, { capture: true, signal: firstTap.signal })
