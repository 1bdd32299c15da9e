import { observer } from 'mobx-react-lite'
import { useEffect } from 'react'
import { StyleSheet } from 'react-native'
import { SECOND_MS } from '../../../domain/time.js'
import { useAccent } from '../../context/AccentContext.js'
import { useAppStore } from '../../context/AppStoreContext.js'
import { useAnnouncement } from '../../hooks/useAnnouncement.js'
import { useIsCompact } from '../../hooks/useIsCompact.js'
import { glassStyle, theme } from '../../style/theme.js'
import { AppText } from '../core/AppText.js'
import { Illustration } from '../core/Illustration.js'
import { PressableScale } from '../core/PressableScale.js'
import { useIsScreenVisible } from './useIsScreenVisible.js'

/** Reports the time for which the current step is visible, and shows the chef's line once there is one. */
export const SassLine = observer(function SassLine({ recipe, style }) {
  const { cookingStore } = useAppStore()
  const accent = useAccent()
  const isCompact = useIsCompact()
  const isVisible = useIsScreenVisible()
  const line = cookingStore.getSassLine(recipe)
  useAnnouncement(line)

  useEffect(() => {
    if (!isVisible) return
    const intervalId = setInterval(() => cookingStore.addVisibleTime(recipe.id, SECOND_MS), SECOND_MS)
    return () => clearInterval(intervalId)
  }, [isVisible, cookingStore, recipe.id])

  if (!line) return null
  return (
    <PressableScale
      testID='sass-line'
      aria-label={line}
      accessibilityHint='Dismisses the remark'
      onPress={() => cookingStore.dismissSassLine(recipe.id)}
      style={[styles.container, { borderColor: accent }, style]}
    >
      <Illustration name='smirking' size={32} />
      <AppText variant='quote' style={[styles.line, isCompact && styles.compactLine]}>
        {line}
      </AppText>
    </PressableScale>
  )
})

const styles = StyleSheet.create({
  container: {
    ...glassStyle,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    minHeight: theme.sizes.mainButton,
    marginHorizontal: theme.spacing.lg,
    marginTop: theme.spacing.md,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: 6,
    borderRadius: theme.radius.panel,
  },
  line: { flex: 1 },
  compactLine: { fontSize: 17, lineHeight: 20 },
})
