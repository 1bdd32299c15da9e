import { StyleSheet, View } from 'react-native'
import { theme } from '../../style/theme.js'
import { Illustration } from './Illustration.js'
import { Photo } from './Photo.js'
import { TintGradient } from './TintGradient.js'

/** The square image of a list row: `photoUri` if there is one, otherwise `illustration` on a tint of `color`. */
export function Thumbnail({ illustration, photoUri, color, size = 60 }) {
  return (
    <View style={[styles.thumbnail, { width: size, height: size }]}>
      <TintGradient color={color} />
      <Illustration name={illustration} size={size * 0.7} />
      <Photo uri={photoUri} />
    </View>
  )
}

const styles = StyleSheet.create({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: theme.colors.surface,
    borderColor: theme.colors.glassBorder,
    borderRadius: theme.radius.control,
    borderWidth: 1,
  },
})
