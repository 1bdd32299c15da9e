import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { formatRecipeText } from '../../../domain/recipeText.js'
import { useAppStore } from '../../context/AppStoreContext.js'
import { useServices } from '../../context/ServicesContext.js'
import { ROUTES } from '../../navigation/routeNames.js'
import { ConfirmSheet } from '../core/ConfirmSheet.js'
import { IconButton } from '../core/IconButton.js'
import { MenuSheet } from '../core/MenuSheet.js'

/** The overflow menu of Recipe Detail: share at `servings`, and for a saved recipe, edit and delete. */
export function RecipeMenu({ recipe, servings }) {
  const navigation = useNavigation()
  const appStore = useAppStore()
  const { sharing } = useServices()
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false)

  async function shareRecipe() {
    const { locale, measurementSystem } = appStore.preferencesStore.getAmountOptions()
    try {
      await sharing.shareText(formatRecipeText(recipe, { servings, locale, measurementSystem }))
    } catch {
      appStore.snackbarStore.showMessage('The recipe could not be shared. Try again.')
    }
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

  return (
    <>
      <IconButton label='More actions' icon='dots-vertical' onPress={() => setIsMenuOpen(true)} />
      <MenuSheet
        isOpen={isMenuOpen}
        title={recipe.title}
        items={recipe.status === 'saved' ? [shareItem, ...cookbookItems] : [shareItem]}
        onClose={() => setIsMenuOpen(false)}
      />
      <ConfirmSheet
        isOpen={isConfirmingDelete}
        title='Delete this recipe?'
        description={`“${recipe.title}” goes for good, with its timers. Your journal and shopping list stay as they are.`}
        confirmLabel='Delete recipe'
        cancelLabel='Keep it'
        onConfirm={() => appStore.deleteRecipe(recipe.id)}
        onClose={() => setIsConfirmingDelete(false)}
      />
    </>
  )
}
