import { observer } from 'mobx-react-lite'
import { CookbookHeader } from '../components/cookbook/CookbookHeader.js'
import { CookbookSearchField } from '../components/cookbook/CookbookSearchField.js'
import { EmptyCookbook } from '../components/cookbook/CookbookStates.js'
import { RecipeGrid } from '../components/cookbook/RecipeGrid.js'
import { Screen } from '../components/core/Screen.js'
import { useAppStore } from '../context/AppStoreContext.js'

export const CookbookScreen = observer(function CookbookScreen() {
  const hasRecipes = useAppStore().recipeStore.savedRecipes.length > 0

  return (
    <Screen isEdgeToEdge={hasRecipes}>
      <CookbookHeader />
      {hasRecipes && <CookbookSearchField />}
      {hasRecipes ? <RecipeGrid /> : <EmptyCookbook />}
    </Screen>
  )
})
