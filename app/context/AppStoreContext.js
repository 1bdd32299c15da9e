import { createContext, use } from 'react'

export const AppStoreContext = createContext(null)

export function useAppStore() {
  const appStore = use(AppStoreContext)
  if (!appStore) throw new Error('useAppStore requires an AppStoreContext provider')
  return appStore
}
