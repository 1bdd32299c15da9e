import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useAppStore } from '../../context/AppStoreContext.js'
import { useIsCompact } from '../../hooks/useIsCompact.js'
import { useStartCooking } from '../../hooks/useStartCooking.js'
import { formatDishProgress } from '../../messages/cooking.js'
import { formatCount, joinDetails } from '../../messages/formatting.js'
import { theme } from '../../style/theme.js'
import { BlurFill } from '../core/BlurFill.js'
import { GlassSheet } from '../core/GlassSheet.js'
import { IconButton } from '../core/IconButton.js'
import { getRecipeAccent } from '../recipe/recipeAppearance.js'
import { TimerChip } from '../timers/TimerChip.js'
import { DishPanel } from './DishPanel.js'
import { DishSummary } from './DishSummary.js'

const SHEET_BUTTON_LABEL = 'Show dishes and timers'

function DishesBar({ dishes }) {
  const startCooking = useStartCooking()
  const isCompact = useIsCompact()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const [dish, ...otherDishes] = dishes
  const [timer, ...otherTimers] = dishes.flatMap(({ timers }) => timers)
  const accent = getRecipeAccent(dish.recipe)
  const isResumable = Boolean(dish.session) && otherDishes.length === 0
  const progress = joinDetails([formatDishProgress(dish), isResumable && !isCompact && 'tap to resume'])
  const openSheet = () => setIsSheetOpen(true)
  // In title order, a panel does not move when one of its timers changes.
  const sortedDishes = [...dishes].sort((first, second) => first.recipe.title.localeCompare(second.recipe.title))

  function resumeDish({ recipe }) {
    setIsSheetOpen(false)
    startCooking(recipe)
  }

  return (
    <View style={[styles.bar, { borderColor: accent }]}>
      <BlurFill />
      <DishSummary
        recipe={dish.recipe}
        label={isResumable ? `Resume ${dish.recipe.title}` : `${formatCount(dishes.length, 'dish')} on the stove`}
        detail={otherDishes.length > 0 ? `and ${formatCount(otherDishes.length, 'more dish')}` : progress}
        onPress={isResumable ? () => resumeDish(dish) : openSheet}
      />
      {timer ? (
        <TimerChip
          timer={timer}
          name={SHEET_BUTTON_LABEL}
          detail={otherTimers.length > 0 && `+${otherTimers.length}`}
          color={accent}
          onPress={openSheet}
        />
      ) : (
        <IconButton label={SHEET_BUTTON_LABEL} icon='chevron-up' variant='plain' onPress={openSheet} />
      )}
      <GlassSheet isOpen={isSheetOpen} title='On the stove' onClose={() => setIsSheetOpen(false)}>
        {sortedDishes.map(listedDish => (
          <DishPanel key={listedDish.recipe.id} dish={listedDish} onResume={() => resumeDish(listedDish)} />
        ))}
      </GlassSheet>
    </View>
  )
}

/** One row with the most urgent dish in progress, and a sheet with all of them. Renders nothing without any. */
export const CookingBar = observer(function CookingBar() {
  const { dishes } = useAppStore().cookingStore
  return dishes.length > 0 ? <DishesBar dishes={dishes} /> : null
})

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    overflow: 'hidden',
    paddingHorizontal: theme.spacing.md,
    borderRadius: theme.radius.panel,
    borderWidth: 1,
  },
})
