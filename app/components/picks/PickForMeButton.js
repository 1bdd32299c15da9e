import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useAppStore } from '../../context/AppStoreContext.js'
import { ROUTES } from '../../navigation/routeNames.js'
import { ActionButton } from '../core/ActionButton.js'

/** Opens Pick for me at `mood`. Renders nothing when there is nothing to pick. Other props go to `ActionButton`. */
export const PickForMeButton = observer(function PickForMeButton({ mood, ...buttonProps }) {
  const navigation = useNavigation()
  const { cookbookStore } = useAppStore()
  if (!cookbookStore.hasPicks) return null

  return (
    <ActionButton
      label='Pick for me'
      icon='dice-5-outline'
      variant='secondary'
      onPress={() => navigation.navigate(ROUTES.pickForMe, { mood })}
      {...buttonProps}
    />
  )
})
