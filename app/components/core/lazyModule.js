import { lazy, useState } from 'react'

/** Code that the first screen does not wait for. `fetch` gets it ahead of need, and `part` gives one of its components. */
export default function lazyModule(load) {
  let loaded = null
  const fetch = async () => (loaded = await load())

  function part(name) {
    const Awaited = lazy(async () => ({ default: (await fetch())[name] }))
    return function LazyPart(props) {
      // A lazy component suspends once even if its code is here, and React then shows the spinner for 300 ms.
      const [Part] = useState(() => loaded?.[name] ?? Awaited)
      return <Part {...props} />
    }
  }

  return { fetch, part }
}
