import { observer } from 'mobx-react-lite'
import { useAppStore } from '../../context/AppStoreContext.js'
import { IllustrationScene } from '../core/IllustrationScene.js'
import { getSideIllustrations } from './recipeAppearance.js'

/** The recipe's photo or dish illustration in a neon ring. Other props go to `IllustrationScene`. */
export const RecipeCover = observer(function RecipeCover({ recipe, ...sceneProps }) {
  const { journalStore } = useAppStore()
  return (
    <IllustrationScene
      illustration={recipe.illustration}
      sideIllustrations={getSideIllustrations(recipe)}
      photoUri={journalStore.getCoverUri(recipe)}
      {...sceneProps}
    />
  )
})
