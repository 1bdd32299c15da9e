import { FlashList } from '@shopify/flash-list'
import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'
import { ActionButton } from '../components/core/ActionButton.js'
import { Screen, ScreenBody, ScreenFooter } from '../components/core/Screen.js'
import { ScreenHeader } from '../components/core/ScreenHeader.js'
import { StateMessage } from '../components/core/StateMessage.js'
import { LikedRecipeRow } from '../components/recipe/LikedRecipeRow.js'
import { useAppStore } from '../context/AppStoreContext.js'
import { useBottomInset } from '../hooks/useBottomInset.js'
import { formatCount } from '../messages/formatting.js'
import { theme } from '../style/theme.js'

function renderRecipe({ item }) {
  return (
    <View style={styles.row}>
      <LikedRecipeRow recipe={item} />
    </View>
  )
}

/** The liked recipes of every deck that are not in the cookbook. */
export const LikedRecipesScreen = observer(function LikedRecipesScreen({ navigation }) {
  const { likedRecipes } = useAppStore().recipeStore
  const bottomInset = useBottomInset()

  if (likedRecipes.length === 0) {
    return (
      <Screen>
        <ScreenHeader title='Liked recipes' />
        <ScreenBody>
          <StateMessage
            illustration='heart'
            sideIllustrations={['noodles', 'taco', 'cake']}
            title='All caught up'
            description='Recipes that you like wait here until you save them to your cookbook.'
          />
        </ScreenBody>
        <ScreenFooter>
          <ActionButton label='Back to the cookbook' onPress={() => navigation.goBack()} />
        </ScreenFooter>
      </Screen>
    )
  }
  return (
    <Screen isEdgeToEdge>
      <ScreenHeader title='Liked recipes' subtitle={`${formatCount(likedRecipes.length, 'recipe')} not saved yet`} />
      <FlashList
        data={likedRecipes}
        keyExtractor={recipe => recipe.id}
        renderItem={renderRecipe}
        contentContainerStyle={{ paddingBottom: bottomInset }}
      />
    </Screen>
  )
})

const styles = StyleSheet.create({
  row: { paddingHorizontal: theme.spacing.lg, paddingBottom: theme.spacing.md },
})
