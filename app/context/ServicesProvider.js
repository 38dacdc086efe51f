import { useReactQueryDevTools } from '@dev-plugins/react-query'
import { QueryClientProvider } from '@tanstack/react-query'
import { ServicesContext } from './ServicesContext'

export default function ServicesProvider({ services, children }) {
  useReactQueryDevTools(services.queryClient)
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  )
}
