import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useWindowDimensions } from 'react-native'
import { ROUTES } from '../../navigation/routeNames.js'
import { ActionButton } from '../core/ActionButton.js'
import { IconButton } from '../core/IconButton.js'
import { MenuSheet } from '../core/MenuSheet.js'
import { TabHeader } from '../core/ScreenHeader.js'

/** Below this width at a font scale of 1, the title and a labelled button do not fit on one line. */
const MIN_LABELLED_WIDTH = 375

export function CookbookHeader() {
  const navigation = useNavigation()
  const { width, fontScale } = useWindowDimensions()
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const newRecipeProps = { label: 'New recipe', icon: 'plus', onPress: () => navigation.navigate(ROUTES.recipeEditor) }

  const menuItems = [
    {
      label: 'Paste a recipe',
      description: 'From a message or a web page',
      icon: 'content-paste',
      onPress: () => navigation.navigate(ROUTES.pasteRecipe),
    },
    {
      label: 'Import a file',
      description: 'From Paprika, Mela and other apps',
      icon: 'file-import-outline',
      onPress: () => navigation.navigate(ROUTES.importRecipes),
    },
  ]

  return (
    <TabHeader title='Cookbook'>
      {width / fontScale < MIN_LABELLED_WIDTH ? (
        <IconButton {...newRecipeProps} />
      ) : (
        <ActionButton {...newRecipeProps} variant='secondary' isSmall />
      )}
      <IconButton label='More ways to add' icon='dots-vertical' onPress={() => setIsMenuOpen(true)} />
      <MenuSheet isOpen={isMenuOpen} title='More ways to add' items={menuItems} onClose={() => setIsMenuOpen(false)} />
    </TabHeader>
  )
}
