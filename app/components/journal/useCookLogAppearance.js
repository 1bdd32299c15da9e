import { getDishIllustration } from '../../../domain/dishIllustration.js'
import { useAppStore } from '../../context/AppStoreContext.js'

/** Returns the `illustration` and `photoUri` of `cookLog`, also after its recipe is deleted. Needs an `observer`. */
export function useCookLogAppearance(cookLog) {
  const { photoStore, recipeStore } = useAppStore()
  return {
    illustration: recipeStore.getRecipe(cookLog.recipeId)?.illustration ?? getDishIllustration(cookLog.recipeTitle),
    photoUri: photoStore.getPhotoUri(cookLog.photoPath),
  }
}
