import { observer } from 'mobx-react-lite'
import { useAppStore } from '../../context/AppStoreContext.js'
import { AppText } from '../core/AppText.js'

/** The recipe's teaser, unless the sass level hides it. Other props go to `AppText`. */
export const RecipeTeaser = observer(function RecipeTeaser({ recipe, ...textProps }) {
  const teaser = useAppStore().moodSessionStore.getTeaser(recipe)
  if (!teaser) return null
  return (
    <AppText variant='quote' {...textProps}>
      {teaser}
    </AppText>
  )
})
