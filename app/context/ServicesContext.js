import { createContext, use } from 'react'

export const ServicesContext = createContext(null)

/** Returns the device services that the entry point passed to `App`. */
export function useServices() {
  const services = use(ServicesContext)
  if (!services) throw new Error('useServices requires a ServicesContext provider')
  return services
}
