import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useBottomInset } from '../../hooks/useBottomInset.js'
import { formatCount, joinDetails } from '../../messages/formatting.js'
import { formatTimerStep } from '../../messages/timers.js'
import { theme } from '../../style/theme.js'
import { DishSummary } from '../cooking/DishSummary.js'
import { getRecipeAccent } from '../recipe/recipeAppearance.js'
import { TimerChip } from './TimerChip.js'
import { useOpenTimerStep } from './useOpenTimerStep.js'

/**
 * Shows `timer` at the bottom of a screen that has no tab bar. It is laid out below the navigator and overlaps only
 * the screen's bottom padding, so it cannot cover a control.
 */
export function FloatingTimer({ timer, recipe, otherTimerCount }) {
  const insets = useSafeAreaInsets()
  const overlapHeight = useBottomInset() - theme.spacing.md
  const openTimerStep = useOpenTimerStep()
  const stepName = formatTimerStep(timer)

  return (
    <View style={[styles.bar, { marginTop: -overlapHeight, paddingBottom: insets.bottom }]}>
      <DishSummary
        recipe={recipe}
        label={`Open ${stepName} of ${recipe.title}`}
        detail={joinDetails([
          stepName,
          otherTimerCount > 0 ? formatCount(otherTimerCount, 'more timer') : 'tap to open',
        ])}
        onPress={() => openTimerStep(timer)}
      />
      <TimerChip timer={timer} name={stepName} color={getRecipeAccent(recipe)} onPress={() => openTimerStep(timer)} />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    backgroundColor: theme.colors.surface,
    borderColor: theme.colors.glassBorder,
    borderTopLeftRadius: theme.radius.panel,
    borderTopRightRadius: theme.radius.panel,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
})
