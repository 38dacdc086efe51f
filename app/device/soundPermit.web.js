const listeners = new Set()
const waiting = new AbortController()

/** Browsers refuse sound and vibration until the user has tapped the page or pressed a key. */
export const maySound = () => waiting.signal.aborted

/** Calls back within that first tap, which is the only moment at which Safari unlocks a sound. */
export function onSoundPermitted(listener) {
  listeners.add(listener)
  return () => listeners.delete(listener)
}

function permit(event) {
  // Escape and the modifier keys don't count with the browser.
  if (!event.isTrusted || navigator.userActivation?.hasBeenActive === false) return
  waiting.abort()
  for (const listener of listeners) listener()
}

// A click comes once the finger has lifted, so whatever moves because of it cannot spoil the tap.
for (const type of ['click', 'keydown'])
  window.addEventListener(type, permit, { capture: true, signal: waiting.signal })
