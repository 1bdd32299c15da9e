import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useAppStore } from '../../context/AppStoreContext.js'
import { useServices } from '../../context/ServicesContext.js'
import { formatCount } from '../../messages/formatting.js'
import { ROUTES } from '../../navigation/routeNames.js'
import { theme } from '../../style/theme.js'
import { ActionButton } from '../core/ActionButton.js'
import { Banner } from '../core/Banner.js'
import { PickForMeButton } from '../picks/PickForMeButton.js'

export const ResumeDeckNotice = observer(function ResumeDeckNotice() {
  const navigation = useNavigation()
  const { deckStore, moodSessionStore } = useAppStore()
  if (!deckStore.isResumable) return null

  const { mood, status } = moodSessionStore.session
  const title =
    status === 'requesting'
      ? `Your ${mood} deck is on its way`
      : `${formatCount(deckStore.cards.length, `${mood} card`)} left`
  return (
    <Banner icon='cards-outline' title={title}>
      <ActionButton label='Resume' variant='link' isSmall onPress={() => navigation.navigate(ROUTES.swipeDeck)} />
    </Banner>
  )
})

/** Says why "Find food" is disabled. */
export const ConnectionNotice = observer(function ConnectionNotice({ mood }) {
  const { deviceStore } = useAppStore()
  const { backendClient } = useServices()

  if (!backendClient.isConfigured) {
    return (
      <Banner
        icon='server-off'
        color={theme.colors.error}
        title='This build has no recipe server'
        description='It was built without EXPO_PUBLIC_API_URL. Your cookbook and lists still work.'
      />
    )
  }
  if (deviceStore.isOnline) return null
  return (
    <Banner icon='wifi-off' title='Mood magic needs internet'>
      <PickForMeButton mood={mood} variant='link' icon={null} isSmall />
    </Banner>
  )
})
