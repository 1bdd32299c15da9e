import { observer } from 'mobx-react-lite'
import { useAppStore } from '../../context/AppStoreContext.js'
import { formatConflicts } from '../../messages/conflicts.js'
import { theme } from '../../style/theme.js'
import { Banner } from '../core/Banner.js'

/** Names the foods in `recipe` that conflict with the user's allergies or diets. Renders nothing without any. */
export const ConflictWarning = observer(function ConflictWarning({ recipe }) {
  const conflicts = useAppStore().preferencesStore.findConflicts(recipe)
  if (conflicts.length === 0) return null

  return (
    <Banner
      icon='alert'
      color={theme.colors.error}
      title='This has food that you avoid'
      description={`Contains ${formatConflicts(conflicts)}.`}
    />
  )
})
