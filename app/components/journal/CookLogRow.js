import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'
import { formatLongDate, formatShortDate } from '../../messages/dates.js'
import { joinDetails } from '../../messages/formatting.js'
import { formatRating } from '../../messages/journal.js'
import { MOOD_MESSAGES } from '../../messages/moods.js'
import { ROUTES } from '../../navigation/routeNames.js'
import { getMoodColor, theme } from '../../style/theme.js'
import { AppText } from '../core/AppText.js'
import { PressableScale } from '../core/PressableScale.js'
import { Thumbnail } from '../core/Thumbnail.js'
import { RatingStars } from './RatingStars.js'
import { useCookLogAppearance } from './useCookLogAppearance.js'

export const CookLogRow = observer(function CookLogRow({ cookLog }) {
  const navigation = useNavigation()
  const appearance = useCookLogAppearance(cookLog)
  const { recipeTitle, finishedAt, mood, rating } = cookLog
  const moodLabel = MOOD_MESSAGES[mood]?.label
  const note = cookLog.note.trim()
  const labelParts = [recipeTitle, formatLongDate(finishedAt), moodLabel, rating > 0 && formatRating(rating)]

  return (
    <PressableScale
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate(ROUTES.journalEntry, { cookLogId: cookLog.id })}
      style={styles.row}
    >
      <Thumbnail {...appearance} color={getMoodColor(mood)} />
      <View style={styles.texts}>
        <AppText variant='subtitle' numberOfLines={2}>
          {recipeTitle}
        </AppText>
        <View aria-hidden style={styles.details}>
          <AppText variant='small' isMuted>
            {joinDetails([formatShortDate(finishedAt), moodLabel])}
          </AppText>
          {rating > 0 && <RatingStars rating={rating} />}
        </View>
        {Boolean(note) && (
          <AppText variant='small' numberOfLines={1}>
            {note}
          </AppText>
        )}
      </View>
    </PressableScale>
  )
})

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md, paddingVertical: theme.spacing.md },
  texts: { flex: 1, gap: 2 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: theme.spacing.xs,
  },
})
