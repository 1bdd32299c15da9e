import { useIsCompact } from '../../hooks/useIsCompact.js'
import { AppText } from './AppText.js'

const MAX_DISPLAY_LENGTH = 44

/** The largest heading. It is one size smaller on a compact screen and for a long string in `children`. */
export function DisplayTitle({ children, ...textProps }) {
  const isSmall = useIsCompact() || children.length > MAX_DISPLAY_LENGTH
  return (
    <AppText role='heading' variant={isSmall ? 'title' : 'display'} {...textProps}>
      {children}
    </AppText>
  )
}
