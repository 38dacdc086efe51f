// A pairing link holds a secret, so it goes to Add controller this way and never among a route's params, which the
// web build writes into the address.

let waiting = null
let receiver = null

export function offerPairingLink(link) {
  if (receiver) receiver(link)
  else waiting = link
}

/** Gives `receive` the link that the app was opened with, once, and any that come later. Returns how to stop. */
export function onPairingLink(receive) {
  receiver = receive
  if (waiting) receive(waiting)
  waiting = null
  return () => {
    if (receiver === receive) receiver = null
  }
}
