import { observer } from 'mobx-react-lite'
import { useAppStore } from '../../context/AppStoreContext.js'
import { IconButton } from '../core/IconButton.js'
import { ScreenHeader } from '../core/ScreenHeader.js'
import { VibeTunesButton } from '../music/VibeTunesButton.js'

export const CookingHeader = observer(function CookingHeader({
  recipe,
  session,
  subtitle,
  isSpeechOn,
  onToggleSpeech,
}) {
  const { cookingStore } = useAppStore()

  return (
    <ScreenHeader title={recipe.title} subtitle={subtitle} backIcon='chevron-down' backLabel='Minimise Cooking Mode'>
      <IconButton
        role='switch'
        label='Read aloud'
        aria-checked={isSpeechOn}
        icon='volume-high'
        variant={isSpeechOn ? 'selected' : 'secondary'}
        onPress={onToggleSpeech}
      />
      <VibeTunesButton mood={session.mood} sessionId={recipe.sessionId} sassLevel={cookingStore.getSassLevel(recipe)} />
    </ScreenHeader>
  )
})
