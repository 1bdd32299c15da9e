import { Image } from 'expo-image'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

/** Fills its parent with the photo at `uri`. Without a readable photo it draws nothing, so what is beneath shows. */
export function Photo({ uri, style }) {
  const [failedUri, setFailedUri] = useState(null)
  if (!uri || uri === failedUri) return null

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.frame, style]}>
      <Image
        testID='photo'
        source={{ uri }}
        recyclingKey={uri}
        // A disk cache would keep a copy after the user deletes the photo.
        cachePolicy='memory'
        contentFit='cover'
        onError={() => setFailedUri(uri)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
})
