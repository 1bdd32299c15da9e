import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { MAX_TITLE_LENGTH } from '../../../domain/limits.js'
import { NEW_RECIPE_DRAFT_ID } from '../../../domain/schemas/recipeDraft.js'
import { truncateText } from '../../../domain/text.js'
import { useAppStore } from '../../context/AppStoreContext.js'
import { ROUTES } from '../../navigation/routeNames.js'
import { ActionButton } from '../core/ActionButton.js'
import { Banner } from '../core/Banner.js'

/** Leads back to the draft that was open when the app was killed. Renders nothing without one. */
export const DraftBanner = observer(function DraftBanner() {
  const navigation = useNavigation()
  const draft = useAppStore().recipeEditorStore.latestDraft
  if (!draft) return null

  const params = draft.id === NEW_RECIPE_DRAFT_ID ? undefined : { recipeId: draft.id }
  const recipeTitle = truncateText(draft.title.trim(), MAX_TITLE_LENGTH) || 'Untitled recipe'
  return (
    <Banner icon='pencil-outline' title='Unsaved draft' description={recipeTitle}>
      <ActionButton
        label='Continue'
        variant='link'
        isSmall
        onPress={() => navigation.navigate(ROUTES.recipeEditor, params)}
      />
    </Banner>
  )
})
