export const ID = 'A1B2C3D4E5F6'
export const OTHER_ID = '0123456789AB'
export const CODE = '271828'
export const KEY = 'key-of-the-controller-under-test'
export const SECRET = 'secret-of-the-relays-under-test'

export const hello = changes => ({ op: 'hello', id: ID, code: CODE, key: KEY, ...changes })
export const pair = changes => ({ op: 'pair', id: ID, code: CODE, ...changes })
export const command = (id, name = 'set_power') => ({ op: 'cmd', id, name, args: { pct: 60 }, priority: 'normal' })
export const stop = id => ({ op: 'cmd', id, name: 'emergency_stop', args: {}, priority: 'top' })
export const status = changes => ({ op: 'status', mode: 'manual', state: 'manual', boilerC: 78.4375, ...changes })
export const error = reason => ({ op: 'error', reason })
export const UNAVAILABLE = { ...error('unavailable'), detail: 'The server cannot read or write its records' }
export const presence = online => ({ op: 'presence', online })

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index))
export const numberedId = number => String(number).padStart(12, '0')
