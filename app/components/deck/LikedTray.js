import { observer } from 'mobx-react-lite'
import { useAppStore } from '../../context/AppStoreContext.js'
import { ActionButton } from '../core/ActionButton.js'
import { GlassSheet } from '../core/GlassSheet.js'
import { StateMessage } from '../core/StateMessage.js'
import { LikedRecipeRow } from '../recipe/LikedRecipeRow.js'

/** The liked recipes of the current MoodSession. */
export const LikedTray = observer(function LikedTray({ isOpen, onClose }) {
  const { likedRecipes } = useAppStore().moodSessionStore

  return (
    <GlassSheet isOpen={isOpen} title='You liked these' onClose={onClose}>
      {likedRecipes.map(recipe => (
        <LikedRecipeRow key={recipe.id} recipe={recipe} onNavigate={onClose} />
      ))}
      {likedRecipes.length === 0 && (
        <>
          <StateMessage
            illustration='plate'
            title='Nothing on the plate yet'
            description='Swipe a card right, or tap the heart, and it lands here.'
          />
          <ActionButton label='Keep swiping' variant='secondary' onPress={onClose} />
        </>
      )}
    </GlassSheet>
  )
})
