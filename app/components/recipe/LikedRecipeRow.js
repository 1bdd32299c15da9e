import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'
import { useAppStore } from '../../context/AppStoreContext.js'
import { useStartCooking } from '../../hooks/useStartCooking.js'
import { formatMinutes, joinDetails } from '../../messages/formatting.js'
import { DIFFICULTY_LABELS } from '../../messages/labels.js'
import { ROUTES } from '../../navigation/routeNames.js'
import { theme } from '../../style/theme.js'
import { ActionButton } from '../core/ActionButton.js'
import { AppText } from '../core/AppText.js'
import { Icon } from '../core/Icon.js'
import { Panel } from '../core/Panel.js'
import { PressableScale } from '../core/PressableScale.js'
import { Thumbnail } from '../core/Thumbnail.js'
import { ConflictWarning } from './ConflictWarning.js'
import { getRecipeAccent } from './recipeAppearance.js'

function RowAction(buttonProps) {
  return <ActionButton variant='secondary' isSmall style={styles.action} {...buttonProps} />
}

/** A liked recipe with its Save, Shop and Cook buttons. `onNavigate` is called before another screen opens. */
export const LikedRecipeRow = observer(function LikedRecipeRow({ recipe, onNavigate }) {
  const navigation = useNavigation()
  const { cookingStore, journalStore, recipeStore, shoppingStore } = useAppStore()
  const startCooking = useStartCooking()
  const isSaved = recipe.status === 'saved'
  const servings = cookingStore.getSession(recipe.id)?.servings ?? recipe.baseServings

  function openRecipe() {
    onNavigate?.()
    navigation.navigate(ROUTES.recipeDetail, { recipeId: recipe.id })
  }

  function cookRecipe() {
    onNavigate?.()
    startCooking(recipe)
  }

  return (
    <Panel style={styles.panel}>
      <PressableScale aria-label={`Open ${recipe.title}`} onPress={openRecipe} style={styles.summary}>
        <Thumbnail
          illustration={recipe.illustration}
          photoUri={journalStore.getCoverUri(recipe)}
          color={getRecipeAccent(recipe)}
        />
        <View style={styles.texts}>
          <AppText variant='subtitle'>{recipe.title}</AppText>
          <AppText variant='small' isMuted>
            {joinDetails([formatMinutes(recipe.totalMinutes), DIFFICULTY_LABELS[recipe.difficulty]])}
          </AppText>
        </View>
        <Icon name='chevron-right' />
      </PressableScale>
      <ConflictWarning recipe={recipe} />
      <View style={styles.actions}>
        <RowAction
          label={isSaved ? 'Saved' : 'Save'}
          aria-label={`${isSaved ? 'Unsave' : 'Save'} ${recipe.title}`}
          icon={isSaved ? 'bookmark' : 'bookmark-outline'}
          variant={isSaved ? 'selected' : 'secondary'}
          onPress={() => recipeStore.toggleSaved(recipe.id)}
        />
        <RowAction
          label='Shop'
          aria-label={`Shop for ${recipe.title}`}
          icon='basket-plus-outline'
          onPress={() => shoppingStore.addRecipe(recipe, servings)}
        />
        <RowAction label='Cook' aria-label={`Cook ${recipe.title}`} icon='pot-steam-outline' onPress={cookRecipe} />
      </View>
    </Panel>
  )
})

const styles = StyleSheet.create({
  panel: { padding: theme.spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
  texts: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm },
  action: { flexGrow: 1, minWidth: '30%', paddingHorizontal: theme.spacing.xs },
})
