import { StyleSheet, View } from 'react-native'
import { theme } from '../../style/theme.js'
import { Panel } from '../core/Panel.js'
import { ConflictWarning } from '../recipe/ConflictWarning.js'
import { RecipeCover } from '../recipe/RecipeCover.js'
import { StepTimer } from '../timers/StepTimer.js'
import { FadingScrollView } from './FadingScrollView.js'
import { StepInstructions } from './StepInstructions.js'
import { useHasOversizedText } from './useHasOversizedText.js'

/**
 * One page of the steps. The instructions scroll above the timer, or together with it when the text is oversized.
 * `children` end the scrolling content.
 */
export function StepCard({ recipe, step, servings, children }) {
  const hasOversizedText = useHasOversizedText()
  const timer = (
    <StepTimer recipeId={recipe.id} step={step}>
      <RecipeCover recipe={recipe} maxRingSize={132} />
    </StepTimer>
  )

  return (
    <Panel style={styles.card}>
      <FadingScrollView>
        <View style={styles.instructions}>
          <ConflictWarning recipe={recipe} />
          <StepInstructions recipe={recipe} step={step} servings={servings} />
        </View>
        {hasOversizedText && timer}
        {children}
      </FadingScrollView>
      {!hasOversizedText && timer}
    </Panel>
  )
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 0, overflow: 'hidden', marginHorizontal: theme.spacing.lg, padding: 0 },
  instructions: { gap: theme.spacing.md, padding: theme.spacing.lg, paddingBottom: theme.spacing.md },
})
