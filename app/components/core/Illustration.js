import { Image } from 'expo-image'
import { StyleSheet, View } from 'react-native'
import { ILLUSTRATION_SOURCES } from '../../style/illustrations.js'

/** A decorative image. `name` is a key of `ILLUSTRATION_SOURCES`. */
export function Illustration({ name, size, style }) {
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }, style]}>
      <Image source={ILLUSTRATION_SOURCES[name]} contentFit='contain' style={StyleSheet.absoluteFill} />
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { pointerEvents: 'none' },
})
