import { useAppStore } from '../../context/AppStoreContext.js'
import { IllustrationScene } from '../core/IllustrationScene.js'
import { getSideIllustrations } from './recipeAppearance.js'

/** The recipe's photo or dish illustration in a neon ring. Other props go to `IllustrationScene`. */
export function RecipeCover({ recipe, ...sceneProps }) {
  const { photoStore } = useAppStore()
  return (
    <IllustrationScene
      illustration={recipe.illustration}
      sideIllustrations={getSideIllustrations(recipe)}
      photoUri={photoStore.getPhotoUri(recipe.photoPath)}
      {...sceneProps}
    />
  )
}
