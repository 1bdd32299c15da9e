import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs'
import { LinearGradient } from 'expo-linear-gradient'
import { use } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { AppText } from '../components/core/AppText.js'
import { BlurFill } from '../components/core/BlurFill.js'
import { Icon } from '../components/core/Icon.js'
import { PressableScale } from '../components/core/PressableScale.js'
import { applyAlpha, theme } from '../style/theme.js'

const SCRIM_COLORS = [0, 0.9, 1].map(alpha => applyAlpha(theme.colors.background, alpha))

/** iOS has no trait for the 'tab' role, and would read a tab as plain text. */
export const TAB_ROLE = Platform.select({ ios: 'button', default: 'tab' })

/** The options of a tab navigator that uses `FloatingTabBar`. */
export const TAB_SCREEN_OPTIONS = { headerShown: false }

/**
 * The `tabBar` of a bottom-tab navigator. A tab shows its route name and the icon in its `iconName` option.
 * `children` float above the tabs and count toward the height that `useBottomInset` reports.
 */
export function FloatingTabBar({ state, descriptors, navigation, insets, accent, children }) {
  const reportHeight = use(BottomTabBarHeightCallbackContext)

  function selectTab(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true })
    navigation.navigate(route.name, route.params)
  }

  return (
    <View
      onLayout={event => reportHeight(event.nativeEvent.layout.height)}
      style={[styles.container, { paddingBottom: Math.max(insets.bottom, theme.spacing.md) }]}
    >
      <LinearGradient colors={SCRIM_COLORS} style={styles.scrim} />
      {children}
      <View role='tablist' style={styles.bar}>
        <BlurFill />
        {state.routes.map((route, index) => {
          const isSelected = index === state.index
          const color = isSelected ? accent : theme.colors.textMuted
          return (
            <PressableScale
              key={route.key}
              role={TAB_ROLE}
              aria-label={route.name}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={route.name}
              onPress={() => selectTab(route)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon name={descriptors[route.key].options.iconName} color={color} />
              <AppText variant='caption' isBold={isSelected} color={color} numberOfLines={1} adjustsFontSizeToFit>
                {route.name}
              </AppText>
            </PressableScale>
          )
        })}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: theme.spacing.lg,
    bottom: 0,
    left: theme.spacing.lg,
    gap: theme.spacing.sm,
    pointerEvents: 'box-none',
  },
  // Fades out the list that scrolls beneath the bar.
  scrim: {
    position: 'absolute',
    right: -theme.spacing.lg,
    bottom: 0,
    left: -theme.spacing.lg,
    height: 76,
    pointerEvents: 'none',
  },
  bar: {
    flexDirection: 'row',
    overflow: 'hidden',
    padding: theme.spacing.xs,
    borderColor: theme.colors.glassBorder,
    borderRadius: theme.radius.panel,
    borderWidth: 1,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: theme.sizes.touchTarget,
    minHeight: 52,
    paddingHorizontal: 2,
    borderRadius: theme.radius.panel - theme.spacing.xs,
  },
  selectedTab: { backgroundColor: theme.colors.glassFill },
})
