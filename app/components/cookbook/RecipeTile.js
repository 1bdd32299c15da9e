import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'
import { MAX_RATING } from '../../../domain/limits.js'
import { useAppStore } from '../../context/AppStoreContext.js'
import { useIsCompact } from '../../hooks/useIsCompact.js'
import { formatList, formatMinutes } from '../../messages/formatting.js'
import { ROUTES } from '../../navigation/routeNames.js'
import { getMoodColor, theme } from '../../style/theme.js'
import { AppText } from '../core/AppText.js'
import { Icon } from '../core/Icon.js'
import { Illustration } from '../core/Illustration.js'
import { Photo } from '../core/Photo.js'
import { PressableScale } from '../core/PressableScale.js'
import { TintGradient } from '../core/TintGradient.js'
import { getSideIllustrations } from '../recipe/recipeAppearance.js'

function TileCover({ recipe, mood, photoUri }) {
  const [leftIllustration, rightIllustration] = getSideIllustrations(recipe)
  return (
    <View style={styles.cover}>
      {leftIllustration && <Illustration name={leftIllustration} size={28} style={styles.leftIllustration} />}
      {rightIllustration && <Illustration name={rightIllustration} size={24} style={styles.rightIllustration} />}
      <Illustration name={recipe.illustration} size={82} />
      <Photo uri={photoUri} />
      {mood && <Illustration name={mood} size={22} style={styles.mood} />}
    </View>
  )
}

/** A cell of the Cookbook grid. It has the color of the mood filter, or else of the recipe's first mood tag. */
export const RecipeTile = observer(function RecipeTile({ recipe }) {
  const navigation = useNavigation()
  const { cookbookStore, journalStore, preferencesStore } = useAppStore()
  const isCompact = useIsCompact()
  const mood = cookbookStore.filters.mood ?? recipe.moodTags[0]
  const conflictingFoods = preferencesStore.findConflicts(recipe).map(({ food }) => food)
  const warning = conflictingFoods.length > 0 && `Contains ${formatList(conflictingFoods)}`
  const summary = formatMinutes(recipe.totalMinutes) || `Serves ${recipe.baseServings}`
  const isRated = recipe.rating > 0
  const labelParts = [recipe.title, warning, summary, isRated && `rated ${recipe.rating} of ${MAX_RATING}`]

  return (
    <PressableScale
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate(ROUTES.recipeDetail, { recipeId: recipe.id })}
      style={styles.tile}
    >
      <TintGradient color={getMoodColor(mood)} />
      <TileCover recipe={recipe} mood={mood} photoUri={journalStore.getCoverUri(recipe)} />
      <View style={styles.texts}>
        <AppText variant='subtitle' numberOfLines={3} style={isCompact ? styles.compactTitle : styles.title}>
          {recipe.title}
        </AppText>
        <AppText variant='small' isMuted>
          {summary}
          {isRated && (
            <>
              {' · '}
              <Icon name='star' size={14} color={theme.colors.textMuted} /> {recipe.rating}
            </>
          )}
        </AppText>
        {warning && (
          <View style={styles.warning}>
            <Icon name='alert' size={15} color={theme.colors.error} />
            <AppText variant='caption' isBold color={theme.colors.error} numberOfLines={3} style={styles.warningText}>
              {warning}
            </AppText>
          </View>
        )}
      </View>
    </PressableScale>
  )
})

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    overflow: 'hidden',
    backgroundColor: theme.colors.surface,
    borderColor: theme.colors.glassBorder,
    borderRadius: theme.radius.panel,
    borderWidth: 1,
  },
  cover: { alignItems: 'center', justifyContent: 'center', height: 114, paddingTop: theme.spacing.sm },
  leftIllustration: { position: 'absolute', top: 14, left: '6%', transform: [{ rotate: '-14deg' }] },
  rightIllustration: { position: 'absolute', right: '6%', bottom: 10, transform: [{ rotate: '12deg' }] },
  mood: { position: 'absolute', top: 9, right: 9 },
  texts: { gap: theme.spacing.xs, padding: theme.spacing.md, paddingTop: theme.spacing.sm },
  title: { lineHeight: 22 },
  compactTitle: { fontSize: 18, lineHeight: 21 },
  warning: { flexDirection: 'row', gap: theme.spacing.xs },
  warningText: { flex: 1 },
})
