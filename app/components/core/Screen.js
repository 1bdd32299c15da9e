import { StyleSheet, View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { AccentContext } from '../../context/AccentContext.js'
import { useBottomInset } from '../../hooks/useBottomInset.js'
import { theme } from '../../style/theme.js'
import { Backdrop } from './Backdrop.js'

export function ScreenContent({ isEdgeToEdge, children }) {
  const insets = useSafeAreaInsets()
  const bottomInset = useBottomInset()
  return (
    <View style={[styles.fill, { paddingTop: insets.top, paddingBottom: isEdgeToEdge ? 0 : bottomInset }]}>
      {children}
    </View>
  )
}

/**
 * The root of every screen: backdrop, accent and safe area. With `isEdgeToEdge` the content reaches the bottom edge,
 * beneath the tab bar, and its list adds `useBottomInset()` as padding.
 */
export function Screen({ accent = theme.colors.primary, isEdgeToEdge, children }) {
  return (
    <AccentContext value={accent}>
      <View style={styles.screen}>
        <Backdrop accent={accent} />
        <ScreenContent isEdgeToEdge={isEdgeToEdge}>{children}</ScreenContent>
      </View>
    </AccentContext>
  )
}

/**
 * The scrolling content of a screen, within its margins. It keeps the focused field above the keyboard.
 * `isEdgeToEdge` must match that of the `Screen`.
 */
export function ScreenBody({ isEdgeToEdge, contentContainerStyle, ...scrollViewProps }) {
  const bottomInset = useBottomInset()
  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      bottomOffset={theme.sizes.mainButton}
      keyboardShouldPersistTaps='handled'
      style={styles.fill}
      contentContainerStyle={[styles.body, isEdgeToEdge && { paddingBottom: bottomInset }, contentContainerStyle]}
      {...scrollViewProps}
    />
  )
}

/** The main actions, fixed below the `ScreenBody`. In a row they wrap when the text is large. */
export function ScreenFooter({ isRow, children }) {
  return <View style={[styles.footer, isRow && styles.footerRow]}>{children}</View>
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  body: { flexGrow: 1, gap: theme.spacing.md, paddingHorizontal: theme.spacing.lg },
  footer: { gap: theme.spacing.md, paddingHorizontal: theme.spacing.lg, paddingTop: theme.spacing.md },
  footerRow: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm },
})
