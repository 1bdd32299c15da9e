import { useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'
import { getTimerId } from '../../../domain/timers.js'
import { useAppStore } from '../../context/AppStoreContext.js'
import { COOKING_TABS } from '../../navigation/cookingTabs.js'
import { ROUTES } from '../../navigation/routeNames.js'

/**
 * Returns a function that opens the step of a timer or notification and ends its alert. A finished dish opens in
 * Recipe Detail, because a new CookingSession would lead to a second CookLog.
 */
export function useOpenTimerStep() {
  const navigation = useNavigation()
  const { cookingStore, recipeStore, timerStore } = useAppStore()

  return useCallback(
    ({ recipeId, stepId }) => {
      timerStore.acknowledgeTimer(getTimerId(recipeId, stepId))
      if (cookingStore.getSession(recipeId)) {
        cookingStore.selectStep(recipeId, stepId)
        navigation.navigate(ROUTES.cooking, { recipeId, screen: COOKING_TABS.steps }, { pop: true })
      } else if (recipeStore.getRecipe(recipeId)) {
        navigation.navigate(ROUTES.recipeDetail, { recipeId }, { pop: true })
      }
    },
    [navigation, cookingStore, recipeStore, timerStore],
  )
}
