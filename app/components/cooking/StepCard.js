import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { theme } from '../../style/theme.js'
import { Panel } from '../core/Panel.js'
import { ConflictWarning } from '../recipe/ConflictWarning.js'
import { RecipeCover } from '../recipe/RecipeCover.js'
import { StepTimer } from '../timers/StepTimer.js'
import { StepInstructions } from './StepInstructions.js'

/** Below this window height, in points at a font scale of 1, a fixed timer would leave too little room for the text. */
const MIN_FIXED_TIMER_HEIGHT = 560

/** One page of the steps. The instructions scroll above the timer, or together with it when the text is very large. */
export function StepCard({ recipe, step, servings }) {
  const { height, fontScale } = useWindowDimensions()
  const isTimerFixed = height / fontScale >= MIN_FIXED_TIMER_HEIGHT
  const timer = (
    <StepTimer recipeId={recipe.id} step={step}>
      <RecipeCover recipe={recipe} maxRingSize={132} />
    </StepTimer>
  )

  return (
    <Panel style={styles.card}>
      <ScrollView tabIndex={0} persistentScrollbar indicatorStyle='white' style={styles.scrollView}>
        <View style={styles.instructions}>
          <ConflictWarning recipe={recipe} />
          <StepInstructions recipe={recipe} step={step} servings={servings} />
        </View>
        {!isTimerFixed && timer}
      </ScrollView>
      {isTimerFixed && timer}
    </Panel>
  )
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 0, overflow: 'hidden', marginHorizontal: theme.spacing.lg, padding: 0 },
  scrollView: { flexGrow: 0 },
  instructions: { gap: theme.spacing.md, padding: theme.spacing.lg, paddingBottom: theme.spacing.md },
})
