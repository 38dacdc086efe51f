import { createContext } from 'react'

/** `{ lock, darken }` from ScreenKeeper. `darken` is null while the dark view would hide something that matters. */
export default createContext({ lock: 'off', darken: null })
