import { useEffect, useState } from 'react'
import startServices from '../context/startServices'

/** The app's stores and sockets, or null while they load. */
export default function useStartedServices() {
  const [services, setServices] = useState(null)
  useEffect(() => {
    const starting = startServices()
    starting.then(setServices)
    return () => starting.then(started => started.close())
  }, [])
  return services
}
