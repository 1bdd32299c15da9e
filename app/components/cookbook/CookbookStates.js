import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'
import { useAppStore } from '../../context/AppStoreContext.js'
import { useAnnouncement } from '../../hooks/useAnnouncement.js'
import { useIsCompact } from '../../hooks/useIsCompact.js'
import { formatCount } from '../../messages/formatting.js'
import { TABS } from '../../navigation/routeNames.js'
import { theme } from '../../style/theme.js'
import { ActionButton } from '../core/ActionButton.js'
import { ScreenBody, ScreenFooter } from '../core/Screen.js'
import { StateMessage } from '../core/StateMessage.js'
import { CookbookShortcuts } from './CookbookShortcuts.js'
import { DraftBanner } from './DraftBanner.js'

const NO_RESULTS_TITLE = 'No results'

function describeNoResults({ query, mood, diets }) {
  if (query.trim() === '') return 'None of your recipes has those tags.'
  return mood || diets.length > 0 ? 'Try another word, or fewer filters.' : 'Try another title, ingredient or tag.'
}

export const EmptyCookbook = observer(function EmptyCookbook() {
  const navigation = useNavigation()
  const likedCount = useAppStore().recipeStore.likedRecipes.length

  return (
    <>
      <ScreenBody>
        <DraftBanner />
        <StateMessage
          illustration='book'
          sideIllustrations={['croissant', 'herb', 'tomato']}
          title='Your cookbook is hungry — swipe right on something.'
          description={likedCount > 0 && `You have ${formatCount(likedCount, 'liked recipe')} to save.`}
        />
      </ScreenBody>
      <ScreenFooter>
        <CookbookShortcuts />
        <ActionButton label='Pick a mood' onPress={() => navigation.navigate(TABS.mood)} />
      </ScreenFooter>
    </>
  )
})

export const NoResults = observer(function NoResults() {
  const { cookbookStore } = useAppStore()
  const isCompact = useIsCompact()
  useAnnouncement(NO_RESULTS_TITLE)

  return (
    <View style={!isCompact && styles.tallMessage}>
      <StateMessage
        illustration='plate'
        title={NO_RESULTS_TITLE}
        description={describeNoResults(cookbookStore.filters)}
      >
        <ActionButton
          label='Show all recipes'
          variant='secondary'
          isSmall
          onPress={() => cookbookStore.clearFilters()}
          style={styles.clearButton}
        />
      </StateMessage>
    </View>
  )
})

const styles = StyleSheet.create({
  tallMessage: { minHeight: 380 },
  clearButton: { alignSelf: 'center', marginTop: theme.spacing.sm },
})
