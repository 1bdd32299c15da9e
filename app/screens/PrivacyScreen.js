import { StyleSheet, View } from 'react-native'
import { AppText } from '../components/core/AppText.js'
import { Illustration } from '../components/core/Illustration.js'
import { Panel } from '../components/core/Panel.js'
import { Screen, ScreenBody } from '../components/core/Screen.js'
import { ScreenHeader } from '../components/core/ScreenHeader.js'
import { theme } from '../style/theme.js'

const TOPICS = [
  {
    illustration: 'stew',
    title: 'When you ask for recipes',
    text: 'Your mood, intensity, note, diets, allergies, skill, sass level and units go through our server to an AI model. So do the titles in this deck, the ones you liked there, the ones you rejected in the last 30 days and, with “Use my pantry” on, the names in your pantry.',
  },
  {
    illustration: 'camera',
    title: 'When you snap a shelf',
    text: 'A smaller copy of the photo, without its location, goes through our server to the AI model. Neither the server nor this phone keeps it.',
  },
  {
    illustration: 'can',
    title: 'When you scan a barcode',
    text: 'The number goes through our server to Open Food Facts, which sends back the name.',
  },
  {
    illustration: 'headphones',
    title: 'When you open Vibe Tunes',
    text: 'The mood goes to our server. A playlist opens in Spotify or your browser, under their terms.',
  },
  {
    illustration: 'lock',
    title: 'Who sees it',
    text: 'No name or ID is sent. Our server sees your internet address, uses it only to limit requests, and does not log it. The company that runs the AI model handles what it receives under its own policy.',
  },
  {
    illustration: 'book',
    title: 'What stays here',
    text: 'Your cookbook, journal, ratings, timers and shopping list, unless you share or export them. On an iPhone, photos of your dishes are part of the phone’s own iCloud or computer backup, if you use one.',
  },
]

export function PrivacyScreen() {
  return (
    <Screen isEdgeToEdge>
      <ScreenHeader title='What leaves this phone' />
      <ScreenBody isEdgeToEdge>
        <AppText isMuted>There is no account, no advertising and no analytics. This is the whole list.</AppText>
        {TOPICS.map(({ illustration, title, text }) => (
          <Panel key={title} style={styles.topic}>
            <View style={styles.heading}>
              <Illustration name={illustration} size={32} />
              <AppText role='heading' variant='subtitle' style={styles.title}>
                {title}
              </AppText>
            </View>
            <AppText isMuted>{text}</AppText>
          </Panel>
        ))}
      </ScreenBody>
    </Screen>
  )
}

const styles = StyleSheet.create({
  topic: { gap: theme.spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
  title: { flex: 1 },
})
