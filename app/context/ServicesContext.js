import { useReactQueryDevTools } from '@dev-plugins/react-query'
import { QueryClientProvider } from '@tanstack/react-query'
import { createContext, useContext } from 'react'

const ServicesContext = createContext(null)

export const useServices = () => useContext(ServicesContext)

export function ServicesProvider({ services, children }) {
  useReactQueryDevTools(services.queryClient)
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  )
}
