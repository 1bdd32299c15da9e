import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'
import { MOODS } from '../../domain/enums.js'
import { ActionButton } from '../components/core/ActionButton.js'
import { AppText } from '../components/core/AppText.js'
import { DisplayTitle } from '../components/core/DisplayTitle.js'
import { IconButton } from '../components/core/IconButton.js'
import { PageDots } from '../components/core/PageDots.js'
import { Screen, ScreenBody, ScreenFooter } from '../components/core/Screen.js'
import { TabHeader } from '../components/core/ScreenHeader.js'
import { MoodCarousel } from '../components/mood/MoodCarousel.js'
import { MoodDetailsPanel } from '../components/mood/MoodDetailsPanel.js'
import { ConnectionNotice, ResumeDeckNotice } from '../components/mood/MoodPickerNotices.js'
import { useAppStore } from '../context/AppStoreContext.js'
import { useServices } from '../context/ServicesContext.js'
import { useIsCompact } from '../hooks/useIsCompact.js'
import { MOOD_MESSAGES } from '../messages/moods.js'
import { ROUTES } from '../navigation/routeNames.js'
import { getMoodColor, theme } from '../style/theme.js'

export const MoodPickerScreen = observer(function MoodPickerScreen({ navigation }) {
  const { deviceStore, moodPickerStore, moodSessionStore, pantryStore, preferencesStore } = useAppStore()
  const { backendClient } = useServices()
  const isCompact = useIsCompact()
  const { choices } = moodPickerStore
  const { mood } = choices
  const accent = getMoodColor(mood)
  const sassLevel = moodPickerStore.isNoteSensitive ? 'off' : preferencesStore.preferences.sass

  const updateChoices = changes => moodPickerStore.updateChoices(changes)

  function findFood() {
    moodSessionStore.startSession(choices)
    navigation.navigate(ROUTES.swipeDeck)
  }

  return (
    <Screen accent={accent}>
      <TabHeader title='How are we feeling?'>
        <IconButton label='Settings' icon='cog-outline' onPress={() => navigation.navigate(ROUTES.settings)} />
      </TabHeader>
      <ScreenBody>
        <ResumeDeckNotice />
        <View style={styles.moodArea}>
          <MoodCarousel
            mood={mood}
            ringSize={isCompact ? 104 : 160}
            onChange={value => updateChoices({ mood: value })}
          />
          <DisplayTitle aria-hidden color={accent}>
            {MOOD_MESSAGES[mood].label}
          </DisplayTitle>
          <AppText variant='quote' isCentered style={styles.moodLine}>
            {MOOD_MESSAGES[mood].lines[sassLevel]}
          </AppText>
          <PageDots count={MOODS.length} activeIndex={MOODS.indexOf(mood)} />
        </View>
        <MoodDetailsPanel choices={choices} pantryCount={pantryStore.names.length} onChange={updateChoices} />
      </ScreenBody>
      <ScreenFooter>
        <ConnectionNotice mood={mood} />
        <ActionButton
          label='Find food'
          icon='creation'
          disabled={!deviceStore.isOnline || !backendClient.isConfigured}
          onPress={findFood}
        />
      </ScreenFooter>
    </Screen>
  )
})

const styles = StyleSheet.create({
  moodArea: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingTop: theme.spacing.md },
  moodLine: { marginTop: theme.spacing.xs, marginBottom: theme.spacing.md },
})
