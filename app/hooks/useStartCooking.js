import { useNavigation } from '@react-navigation/native'
import { useAppStore } from '../context/AppStoreContext.js'
import { getInitialCookingTab } from '../navigation/cookingTabs.js'
import { ROUTES } from '../navigation/routeNames.js'

/** Returns a function that starts or resumes a recipe and opens Cooking Mode. See `CookingStore.startSession`. */
export function useStartCooking() {
  const navigation = useNavigation()
  const { cookingStore } = useAppStore()

  return function startCooking(recipe, options) {
    cookingStore.startSession(recipe.id, options)
    const screen = getInitialCookingTab(cookingStore.getSession(recipe.id))
    navigation.navigate(ROUTES.cooking, { recipeId: recipe.id, screen }, { pop: true })
  }
}
