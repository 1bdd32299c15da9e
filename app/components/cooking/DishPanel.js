import { Fragment } from 'react'
import { StyleSheet, View } from 'react-native'
import { AccentContext } from '../../context/AccentContext.js'
import { formatDishProgress } from '../../messages/cooking.js'
import { formatTimerStep } from '../../messages/timers.js'
import { theme } from '../../style/theme.js'
import { ActionButton } from '../core/ActionButton.js'
import { AppText } from '../core/AppText.js'
import { Panel } from '../core/Panel.js'
import { Thumbnail } from '../core/Thumbnail.js'
import { getRecipeAccent } from '../recipe/recipeAppearance.js'
import { TimerControls } from '../timers/TimerControls.js'
import { TimerLimitError } from '../timers/TimerNotices.js'
import { StopCookingButton } from './StopCookingButton.js'

/** An entry of `CookingStore.dishes`, with the controls of its timers and its session. */
export function DishPanel({ dish, onResume }) {
  const { recipe, session } = dish
  const accent = getRecipeAccent(recipe)
  // In step order, a row does not move when its timer is paused or extended.
  const timers = [...dish.timers].sort((first, second) => first.stepIndex - second.stepIndex)

  return (
    <AccentContext value={accent}>
      <Panel style={styles.panel}>
        <View style={styles.summary}>
          <Thumbnail illustration={recipe.illustration} color={accent} size={48} />
          <View style={styles.texts}>
            <AppText role='heading' variant='subtitle'>
              {recipe.title}
            </AppText>
            <AppText variant='small' isMuted>
              {formatDishProgress(dish)}
            </AppText>
          </View>
        </View>
        {timers.map(timer => (
          <Fragment key={timer.id}>
            <TimerControls timer={timer} caption={formatTimerStep(timer)} />
            <TimerLimitError timerId={timer.id} />
          </Fragment>
        ))}
        {session && (
          <View style={styles.actions}>
            <StopCookingButton recipe={recipe} style={styles.action} />
            <ActionButton
              label='Resume'
              aria-label={`Resume ${recipe.title}`}
              icon='pot-steam-outline'
              isSmall
              onPress={onResume}
              style={styles.action}
            />
          </View>
        )}
      </Panel>
    </AccentContext>
  )
}

const styles = StyleSheet.create({
  panel: { gap: theme.spacing.sm, padding: theme.spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md, marginBottom: 2 },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm },
  action: { flexGrow: 1, minWidth: '45%', paddingHorizontal: theme.spacing.xs },
})
