import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { AccentContext } from '../../context/AccentContext.js'
import { useAppStore } from '../../context/AppStoreContext.js'
import { useAnnouncement } from '../../hooks/useAnnouncement.js'
import { joinDetails } from '../../messages/formatting.js'
import { formatTimerStep, formatTimeSinceEnd } from '../../messages/timers.js'
import { createGlow, theme } from '../../style/theme.js'
import { ActionButton } from '../core/ActionButton.js'
import { AppText } from '../core/AppText.js'
import { Illustration } from '../core/Illustration.js'
import { getRecipeAccent } from '../recipe/recipeAppearance.js'
import { TimerLimitError } from './TimerNotices.js'
import { useClockValue } from './useClockValue.js'
import { useOpenTimerStep } from './useOpenTimerStep.js'

function BannerAction(buttonProps) {
  return <ActionButton variant='secondary' isSmall style={styles.action} {...buttonProps} />
}

/** The alert of a timer that is done. `queuedCount` is the number of alerts that follow it. */
export function TimerBanner({ timer, recipe, queuedCount }) {
  const { timerStore } = useAppStore()
  const insets = useSafeAreaInsets()
  const openTimerStep = useOpenTimerStep()
  const timeSinceEnd = useClockValue(now => formatTimeSinceEnd(timer, now))
  const accent = getRecipeAccent(recipe)
  useAnnouncement(`Time’s up. ${formatTimerStep(timer)} of ${recipe.title}.`)

  return (
    <AccentContext value={accent}>
      <View style={[styles.banner, createGlow(accent), { top: insets.top + theme.spacing.xs, borderColor: accent }]}>
        <View accessible role='alert' style={styles.message}>
          <Illustration name='alarm-clock' size={44} />
          <View style={styles.texts}>
            <AppText variant='subtitle' numberOfLines={2}>
              Time’s up: {recipe.title}
            </AppText>
            <AppText variant='small' isMuted>
              {joinDetails([
                `${formatTimerStep(timer)} ended ${timeSinceEnd}`,
                queuedCount > 0 && `${queuedCount} more`,
              ])}
            </AppText>
          </View>
        </View>
        <TimerLimitError timerId={timer.id} />
        <View style={styles.actions}>
          <BannerAction label='+1 min' onPress={() => timerStore.addMinute(timer.id)} />
          <BannerAction label='Show step' onPress={() => openTimerStep(timer)} />
          <BannerAction label='Got it' variant='primary' onPress={() => timerStore.acknowledgeTimer(timer.id)} />
        </View>
      </View>
    </AccentContext>
  )
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    right: theme.spacing.md,
    left: theme.spacing.md,
    gap: theme.spacing.md,
    padding: theme.spacing.md,
    backgroundColor: theme.colors.surface,
    borderRadius: theme.radius.panel,
    borderWidth: 1,
  },
  message: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm },
  action: { flexGrow: 1, minWidth: '30%', paddingHorizontal: theme.spacing.xs },
})
