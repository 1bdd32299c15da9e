import { StyleSheet, View } from 'react-native'
import Animated, { FadeIn, FadeOut, LayoutAnimationConfig } from 'react-native-reanimated'

/** Fades from the old `children` to the new when `contentKey` changes. `style` must give it a size. */
export function CrossFade({ contentKey, style, children }) {
  return (
    <LayoutAnimationConfig skipEntering skipExiting>
      <View aria-hidden collapsable={false} style={style}>
        <Animated.View key={contentKey} entering={FadeIn} exiting={FadeOut} style={StyleSheet.absoluteFill}>
          {children}
        </Animated.View>
      </View>
    </LayoutAnimationConfig>
  )
}
