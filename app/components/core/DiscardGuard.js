import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useState } from 'react'
import { ConfirmSheet } from './ConfirmSheet.js'

/** Asks before unsaved input is discarded. Its props go to `ConfirmSheet`. */
export function DiscardSheet(sheetProps) {
  return <ConfirmSheet confirmLabel='Discard' cancelLabel='Keep editing' {...sheetProps} />
}

/** While `isEnabled`, asks before the screen is left by a button, the back swipe or Android's back button. */
export function DiscardGuard({ isEnabled, title, description, onDiscard }) {
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState(null)
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action))

  function discardAndLeave() {
    onDiscard?.()
    navigation.dispatch(blockedAction)
  }

  return (
    <DiscardSheet
      isOpen={blockedAction !== null}
      title={title}
      description={description}
      onConfirm={discardAndLeave}
      onClose={() => setBlockedAction(null)}
    />
  )
}
