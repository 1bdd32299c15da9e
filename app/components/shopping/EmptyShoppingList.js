import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useAppStore } from '../../context/AppStoreContext.js'
import { EMPTY_LIST_REMARKS } from '../../messages/shopping.js'
import { TABS } from '../../navigation/routeNames.js'
import { ActionButton } from '../core/ActionButton.js'
import { ScreenBody, ScreenFooter } from '../core/Screen.js'
import { StateMessage } from '../core/StateMessage.js'

export const EmptyShoppingList = observer(function EmptyShoppingList() {
  const navigation = useNavigation()
  const { moodSessionStore, recipeStore } = useAppStore()

  return (
    <>
      <ScreenBody>
        <StateMessage
          illustration='basket'
          sideIllustrations={['baguette', 'lemon', 'carrot']}
          title='Nothing to buy.'
          remark={EMPTY_LIST_REMARKS[moodSessionStore.sassLevel]}
          description='Add a recipe, and its ingredients land here, sorted by aisle.'
        />
      </ScreenBody>
      <ScreenFooter>
        {recipeStore.savedRecipes.length > 0 ? (
          <ActionButton label='Choose a recipe' onPress={() => navigation.navigate(TABS.cookbook)} />
        ) : (
          <ActionButton label='Pick a mood' onPress={() => navigation.navigate(TABS.mood)} />
        )}
      </ScreenFooter>
    </>
  )
})
