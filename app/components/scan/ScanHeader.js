import { StyleSheet, View } from 'react-native'
import { createOptions } from '../../messages/labels.js'
import { SCAN_MODE_LABELS } from '../../messages/pantryScan.js'
import { theme } from '../../style/theme.js'
import { IconButton } from '../core/IconButton.js'
import { SegmentedControl } from '../core/SegmentedControl.js'

const MODE_OPTIONS = createOptions(SCAN_MODE_LABELS)

export function ScanHeader({ mode, isTorchOn, onChangeMode, onChangeTorch, onClose }) {
  return (
    <View style={styles.header}>
      <IconButton label='Close' icon='close' onPress={onClose} style={styles.opaque} />
      <SegmentedControl
        label='Scan mode'
        options={MODE_OPTIONS}
        value={mode}
        onChange={onChangeMode}
        style={[styles.modes, styles.opaque]}
      />
      <IconButton
        role='switch'
        label='Light'
        aria-checked={isTorchOn}
        icon={isTorchOn ? 'flash' : 'flash-outline'}
        variant={isTorchOn ? 'primary' : 'secondary'}
        onPress={() => onChangeTorch(!isTorchOn)}
        style={!isTorchOn && styles.opaque}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.xs,
  },
  modes: { flex: 1 },
  // A translucent fill would lose its contrast over a bright camera picture.
  opaque: { backgroundColor: theme.colors.surface },
})
