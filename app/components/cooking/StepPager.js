import { StyleSheet, View } from 'react-native'
import { useIsMotionReduced } from '../../context/MotionContext.js'
import { useServices } from '../../context/ServicesContext.js'
import { StepCard } from './StepCard.js'

/** One page for each step. Only the current page and its neighbors have content. `children` go on the current one. */
export function StepPager({ recipe, session, onSelect, children }) {
  const { Pager } = useServices()
  const isMotionReduced = useIsMotionReduced()
  const { stepIndex, servings } = session

  return (
    <Pager
      testID='step-pager'
      pageIndex={stepIndex}
      isAnimated={!isMotionReduced}
      onPageChange={onSelect}
      style={styles.fill}
    >
      {recipe.steps.map((step, index) => (
        <View key={step.id} aria-hidden={index !== stepIndex} collapsable={false} style={styles.fill}>
          {Math.abs(index - stepIndex) <= 1 && (
            <StepCard recipe={recipe} step={step} servings={servings}>
              {index === stepIndex && children}
            </StepCard>
          )}
        </View>
      ))}
    </Pager>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
})
