import { FlashList } from '@shopify/flash-list'
import { observer } from 'mobx-react-lite'
import { ActionButton } from '../components/core/ActionButton.js'
import { PanelListItem } from '../components/core/PanelListItem.js'
import { Screen, ScreenBody, ScreenFooter } from '../components/core/Screen.js'
import { TabHeader } from '../components/core/ScreenHeader.js'
import { WITHOUT_SCROLL_ANCHORING } from '../components/core/scrollAnchoring.js'
import { StateMessage } from '../components/core/StateMessage.js'
import { CookLogRow } from '../components/journal/CookLogRow.js'
import { JournalListHeader } from '../components/journal/JournalListHeader.js'
import { useAppStore } from '../context/AppStoreContext.js'
import { useBottomInset } from '../hooks/useBottomInset.js'
import { TABS } from '../navigation/routeNames.js'

export const JournalScreen = observer(function JournalScreen({ navigation }) {
  const { journalStore } = useAppStore()
  const bottomInset = useBottomInset()
  const { listedCookLogs } = journalStore.calendar

  if (journalStore.cookLogs.length === 0) {
    return (
      <Screen>
        <TabHeader title='Journal' />
        <ScreenBody>
          <StateMessage
            illustration='notebook'
            sideIllustrations={['happy', 'sparkles', 'fried-egg']}
            title='The first page is yours'
            description='Finish a recipe and it lands here, with your mood, rating, note and photo.'
          />
        </ScreenBody>
        <ScreenFooter>
          <ActionButton label='Find something to cook' onPress={() => navigation.navigate(TABS.mood)} />
        </ScreenFooter>
      </Screen>
    )
  }
  return (
    <Screen isEdgeToEdge>
      <TabHeader title='Journal' />
      <FlashList
        data={listedCookLogs}
        keyExtractor={cookLog => cookLog.id}
        renderItem={({ item, index }) => (
          <PanelListItem isFirst={index === 0} isLast={index === listedCookLogs.length - 1}>
            <CookLogRow cookLog={item} />
          </PanelListItem>
        )}
        ListHeaderComponent={<JournalListHeader />}
        maintainVisibleContentPosition={WITHOUT_SCROLL_ANCHORING}
        contentContainerStyle={{ paddingBottom: bottomInset }}
      />
    </Screen>
  )
})
