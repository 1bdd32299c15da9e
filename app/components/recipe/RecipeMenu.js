import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { formatRecipeText } from '../../../domain/recipeText.js'
import { useAppStore } from '../../context/AppStoreContext.js'
import { useServices } from '../../context/ServicesContext.js'
import { ROUTES } from '../../navigation/routeNames.js'
import { ConfirmSheet } from '../core/ConfirmSheet.js'
import { IconButton } from '../core/IconButton.js'
import { MenuSheet } from '../core/MenuSheet.js'

/** The overflow menu of Recipe Detail: share at `servings`, edit or delete a saved recipe, and take back a like. */
export const RecipeMenu = observer(function RecipeMenu({ recipe, servings }) {
  const navigation = useNavigation()
  const appStore = useAppStore()
  const { sharing } = useServices()
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false)
  const [isConfirmingUnlike, setIsConfirmingUnlike] = useState(false)
  // A recipe with a CookingSession stays liked, so that it is not purged.
  const canUnlike = recipe.status === 'liked' && !appStore.cookingStore.getSession(recipe.id)

  async function shareRecipe() {
    const { locale, measurementSystem } = appStore.preferencesStore.getAmountOptions()
    try {
      await sharing.shareText(formatRecipeText(recipe, { servings, locale, measurementSystem }))
    } catch {
      appStore.snackbarStore.showMessage('The recipe could not be shared. Try again.')
    }
  }

  function unlikeRecipe() {
    appStore.recipeStore.setStatus(recipe.id, 'rejected')
    navigation.goBack()
  }

  const shareItem = { label: 'Share as text', icon: 'share-variant-outline', onPress: shareRecipe }
  const cookbookItems = [
    {
      label: 'Edit',
      icon: 'pencil-outline',
      onPress: () => navigation.navigate(ROUTES.recipeEditor, { recipeId: recipe.id }),
    },
    { label: 'Delete', icon: 'trash-can-outline', isDestructive: true, onPress: () => setIsConfirmingDelete(true) },
  ]
  const unlikeItem = {
    label: 'Remove from liked',
    icon: 'heart-off-outline',
    isDestructive: true,
    onPress: () => setIsConfirmingUnlike(true),
  }
  const items = [shareItem]
  if (recipe.status === 'saved') items.push(...cookbookItems)
  if (canUnlike) items.push(unlikeItem)

  return (
    <>
      <IconButton label='More actions' icon='dots-vertical' onPress={() => setIsMenuOpen(true)} />
      <MenuSheet isOpen={isMenuOpen} title={recipe.title} items={items} onClose={() => setIsMenuOpen(false)} />
      <ConfirmSheet
        isOpen={isConfirmingDelete}
        title='Delete this recipe?'
        description={`“${recipe.title}” goes for good, with its timers. Your journal and shopping list stay as they are.`}
        confirmLabel='Delete recipe'
        cancelLabel='Keep it'
        onConfirm={() => appStore.deleteRecipe(recipe.id)}
        onClose={() => setIsConfirmingDelete(false)}
      />
      <ConfirmSheet
        isOpen={isConfirmingUnlike}
        title='Remove from liked?'
        description={`“${recipe.title}” counts as swiped away, and goes for good after 30 days. Your journal and shopping list stay as they are.`}
        confirmLabel='Remove it'
        cancelLabel='Keep it'
        onConfirm={unlikeRecipe}
        onClose={() => setIsConfirmingUnlike(false)}
      />
    </>
  )
})
