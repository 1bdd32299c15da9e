import { LinearGradient } from 'expo-linear-gradient'
import { useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { applyAlpha, theme } from '../../style/theme.js'
import { Icon } from '../core/Icon.js'

const FADE_COLORS = [applyAlpha(theme.colors.surface, 0), theme.colors.surface]

/** A scroll view that is no taller than its content. Its bottom edge fades while there is more below. */
export function FadingScrollView({ children }) {
  const [viewportHeight, setViewportHeight] = useState(Infinity)
  const [contentHeight, setContentHeight] = useState(0)
  const [scrollOffset, setScrollOffset] = useState(0)
  const hasMoreBelow = contentHeight - viewportHeight - scrollOffset > theme.spacing.lg

  return (
    <View style={styles.container}>
      <ScrollView
        tabIndex={0}
        indicatorStyle='white'
        scrollEventThrottle={50}
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_, height) => setContentHeight(height)}
        onScroll={event => setScrollOffset(Math.max(0, event.nativeEvent.contentOffset.y))}
      >
        {children}
      </ScrollView>
      {hasMoreBelow && (
        <LinearGradient colors={FADE_COLORS} locations={[0, 0.7]} style={styles.fade}>
          <Icon name='chevron-down' size={18} color={theme.colors.textMuted} />
        </LinearGradient>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
  fade: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    paddingTop: theme.spacing.md,
    pointerEvents: 'none',
  },
})
