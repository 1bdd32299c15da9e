import { StyleSheet, View } from 'react-native'
import { useIsCompact } from '../../hooks/useIsCompact.js'
import { theme } from '../../style/theme.js'
import { AppText } from '../core/AppText.js'
import { IconButton } from '../core/IconButton.js'

function DeckControl({ label, isLarge, ...buttonProps }) {
  const largeSize = useIsCompact() ? 54 : 64
  return (
    <View style={styles.control}>
      <View style={[styles.buttonSlot, { height: largeSize }]}>
        <IconButton label={label} size={isLarge ? largeSize : 48} {...buttonProps} />
      </View>
      <AppText aria-hidden variant='caption' isMuted>
        {label}
      </AppText>
    </View>
  )
}

export function DeckControls({ canUndo, onUndo, onReject, onLike, onCook }) {
  return (
    <View style={styles.controls}>
      <DeckControl label='Undo' icon='undo' disabled={!canUndo} onPress={onUndo} />
      <DeckControl label='Nope' icon='close' isLarge onPress={onReject} />
      <DeckControl label='Like' icon='heart' isLarge variant='primary' onPress={onLike} />
      <DeckControl label='Cook' icon='arrow-up' onPress={onCook} />
    </View>
  )
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', justifyContent: 'center', gap: theme.spacing.lg, paddingTop: theme.spacing.md },
  control: { alignItems: 'center', gap: theme.spacing.xs },
  buttonSlot: { justifyContent: 'center' },
})
