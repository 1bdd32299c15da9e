import { createContext, use } from 'react'
import { theme } from '../style/theme.js'

export const AccentContext = createContext(theme.colors.primary)

/** Returns the accent color of the enclosing `Screen`. */
export function useAccent() {
  return use(AccentContext)
}
