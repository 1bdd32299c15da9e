import { ActionButton } from './ActionButton.js'
import { AppText } from './AppText.js'
import { GlassSheet } from './GlassSheet.js'

/** Asks before a destructive action. Confirming calls `onClose` and then `onConfirm`. */
export function ConfirmSheet({ isOpen, title, description, confirmLabel, cancelLabel = 'Cancel', onConfirm, onClose }) {
  function handleConfirm() {
    onClose()
    onConfirm()
  }

  return (
    <GlassSheet isOpen={isOpen} title={title} onClose={onClose}>
      <AppText isMuted>{description}</AppText>
      <ActionButton label={confirmLabel} variant='danger' onPress={handleConfirm} />
      <ActionButton label={cancelLabel} variant='secondary' onPress={onClose} />
    </GlassSheet>
  )
}
