import { createContext, use, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Portal } from 'react-native-paper'

const OverlayActionsContext = createContext(null)

/** A ref to the focused main tab, or `null`. On Android a blur must name the view that it blurs. */
export const BlurTargetContext = createContext(null)

/** Hosts the sheets above `children`, and hides `children` from screen readers while a sheet is open. */
export function OverlayProvider({ children }) {
  const [blurTarget, setBlurTarget] = useState(null)
  const [openSheetCount, setOpenSheetCount] = useState(0)
  const actions = useMemo(() => ({ setBlurTarget, setOpenSheetCount }), [])

  return (
    <OverlayActionsContext value={actions}>
      <BlurTargetContext value={blurTarget}>
        <Portal.Host>
          <View style={styles.content} collapsable={false} aria-hidden={openSheetCount > 0}>
            {children}
          </View>
        </Portal.Host>
      </BlurTargetContext>
    </OverlayActionsContext>
  )
}

export function useOverlayActions() {
  const actions = use(OverlayActionsContext)
  if (!actions) throw new Error('useOverlayActions requires an OverlayProvider')
  return actions
}

const styles = StyleSheet.create({
  content: { flex: 1 },
})
