import { ScrollView, StyleSheet, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { useAnnouncement } from '../../hooks/useAnnouncement.js'
import { useBottomInset } from '../../hooks/useBottomInset.js'
import { useIsCompact } from '../../hooks/useIsCompact.js'
import { glassStyle, theme } from '../../style/theme.js'
import { ActionButton } from '../core/ActionButton.js'
import { AppText } from '../core/AppText.js'
import { Illustration } from '../core/Illustration.js'

/**
 * The card beneath the camera picture. Unlike a `GlassSheet`, it leaves the controls above it usable. The heading and
 * `children` scroll, while `field` and the actions, which are `ActionButton` props, stay in view.
 */
export function ScanPanel({ illustration, title, description, field, secondaryAction, primaryAction, children }) {
  const bottomInset = useBottomInset()
  const isCompact = useIsCompact()
  const isKeyboardVisible = useKeyboardState(state => state.isVisible)
  // Above the keyboard, a compact screen has no room for the actions.
  const areActionsShown = Boolean(secondaryAction || primaryAction) && !(isCompact && isKeyboardVisible)
  useAnnouncement(title)

  return (
    <View style={[styles.panel, { paddingBottom: isKeyboardVisible ? theme.spacing.md : bottomInset }]}>
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps='handled'
        contentContainerStyle={styles.content}
      >
        <View style={styles.heading}>
          {illustration && <Illustration name={illustration} size={isCompact ? 40 : 52} />}
          <View style={styles.titles}>
            <AppText role='heading' variant='title'>
              {title}
            </AppText>
            <AppText variant={isCompact ? 'small' : 'body'} isMuted>
              {description}
            </AppText>
          </View>
        </View>
        {children}
      </ScrollView>
      {field && <View style={styles.content}>{field}</View>}
      {areActionsShown && (
        <View style={[styles.content, styles.actions]}>
          {secondaryAction && <ActionButton variant='secondary' style={styles.secondaryAction} {...secondaryAction} />}
          {primaryAction && <ActionButton style={styles.primaryAction} {...primaryAction} />}
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  panel: {
    ...glassStyle,
    flexShrink: 1,
    gap: theme.spacing.md,
    paddingTop: theme.spacing.xl,
    backgroundColor: theme.colors.surface,
    borderBottomWidth: 0,
    borderTopLeftRadius: theme.radius.card,
    borderTopRightRadius: theme.radius.card,
  },
  content: { gap: theme.spacing.sm, paddingHorizontal: theme.spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md, paddingBottom: theme.spacing.xs },
  titles: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  secondaryAction: { flexGrow: 1 },
  primaryAction: { flexGrow: 8 },
})
