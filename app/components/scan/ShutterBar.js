import { StyleSheet, View } from 'react-native'
import { useBottomInset } from '../../hooks/useBottomInset.js'
import { createGlow, theme } from '../../style/theme.js'
import { AppText } from '../core/AppText.js'
import { IconButton } from '../core/IconButton.js'
import { PressableScale } from '../core/PressableScale.js'

const SHUTTER_SIZE = 76

export function ShutterBar({ isCameraReady, onCapture, onManualEntry }) {
  const bottomInset = useBottomInset()

  return (
    <View style={[styles.bar, { paddingBottom: bottomInset }]}>
      <View style={styles.hint}>
        <AppText variant='small' isCentered>
          Fit a shelf or your fridge in the frame
        </AppText>
      </View>
      <View style={styles.controls}>
        <IconButton label='Type it in' icon='keyboard-outline' onPress={onManualEntry} style={styles.manualButton} />
        <PressableScale aria-label='Take photo' disabled={!isCameraReady} onPress={onCapture} style={styles.shutter}>
          <View style={styles.shutterDisc} />
        </PressableScale>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { gap: theme.spacing.lg, paddingHorizontal: theme.spacing.lg, paddingTop: theme.spacing.xs },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: theme.spacing.md,
    paddingVertical: 6,
    backgroundColor: theme.colors.surface,
    borderRadius: theme.radius.panel,
  },
  controls: { alignItems: 'center', justifyContent: 'center' },
  manualButton: { position: 'absolute', left: theme.spacing.xl, backgroundColor: theme.colors.surface },
  shutter: {
    ...createGlow(theme.colors.primary),
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: theme.spacing.xs,
    backgroundColor: theme.colors.surface,
    borderColor: theme.colors.text,
    borderRadius: theme.radius.round,
    borderWidth: 3,
  },
  shutterDisc: { flex: 1, backgroundColor: theme.colors.primary, borderRadius: theme.radius.round },
})
