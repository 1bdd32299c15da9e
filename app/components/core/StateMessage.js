import { StyleSheet, View } from 'react-native'
import { theme } from '../../style/theme.js'
import { AppText } from './AppText.js'
import { IllustrationScene } from './IllustrationScene.js'

/**
 * An empty, loading, error or permission state, centered in the free space of a `ScreenBody`.
 *
 * @param remark A line in the chef's voice.
 * @param description A plain explanation.
 */
export function StateMessage({ illustration, sideIllustrations, title, remark, description, children }) {
  return (
    <View style={styles.container}>
      <IllustrationScene illustration={illustration} sideIllustrations={sideIllustrations} style={styles.scene} />
      <AppText role='heading' variant='title' isCentered style={styles.text}>
        {title}
      </AppText>
      {Boolean(remark) && (
        <AppText variant='quote' isCentered style={styles.text}>
          {remark}
        </AppText>
      )}
      {Boolean(description) && (
        <AppText isMuted isCentered style={styles.text}>
          {description}
        </AppText>
      )}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: theme.spacing.sm, paddingVertical: theme.spacing.md },
  scene: { minHeight: 120, maxHeight: 232 },
  text: { alignSelf: 'center', maxWidth: 310 },
})
