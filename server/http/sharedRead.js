import net from 'node:net'

const landing = Buffer.allocUnsafeSlow(64 * 1024)

const onread = {
  buffer: landing,
  callback(length) {
    // A copy, since ws keeps what it is given. Small ones come from Node's pool.
    const chunk = Buffer.allocUnsafe(length)
    landing.copy(chunk, 0, 0, length)
    this.emit('data', chunk)
  },
}

/**
 * The same connection on a socket that reads into one shared buffer. An ordinary socket allocates 64 KiB for every
 * read, which is about a fifth of what relaying a frame costs. Node offers `onread` only on a socket that one
 * constructs, so the connection's handle is moved to a new one, as Node itself does between processes. `_handle` is
 * not public: to do without it, use the accepted socket as it is.
 */
export function withSharedRead(accepted) {
  const handle = accepted._handle
  accepted._handle = null
  accepted.destroy()
  return new net.Socket({ handle, onread, allowHalfOpen: true })
}
