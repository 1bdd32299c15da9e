import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'
import { glassStyle, theme } from '../../style/theme.js'
import { Illustration } from '../core/Illustration.js'
import { IllustrationScene } from '../core/IllustrationScene.js'
import { Photo } from '../core/Photo.js'
import { useCookLogAppearance } from './useCookLogAppearance.js'

/** The photo of `cookLog` at full width, or else its dish illustration in a neon ring. */
export const CookLogCover = observer(function CookLogCover({ cookLog }) {
  const { illustration, photoUri } = useCookLogAppearance(cookLog)

  if (!photoUri) {
    return (
      <IllustrationScene
        illustration={illustration}
        sideIllustrations={[cookLog.mood ?? 'plate', 'sparkles', 'notebook']}
        maxRingSize={144}
        style={styles.scene}
      />
    )
  }
  return (
    <View accessible role='img' aria-label={`Your photo of ${cookLog.recipeTitle}`} style={styles.photoFrame}>
      <Illustration name={illustration} size={120} />
      <Photo uri={photoUri} />
    </View>
  )
})

const styles = StyleSheet.create({
  scene: { flexGrow: 0, height: 192, marginBottom: -theme.spacing.md },
  photoFrame: {
    ...glassStyle,
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: 3 / 2,
    overflow: 'hidden',
    borderRadius: theme.radius.panel,
  },
})
