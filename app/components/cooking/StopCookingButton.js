import { useState } from 'react'
import { useAppStore } from '../../context/AppStoreContext.js'
import { ActionButton } from '../core/ActionButton.js'
import { ConfirmSheet } from '../core/ConfirmSheet.js'

/** Cancels the CookingSession of `recipe` after a confirmation. Other props go to the button. */
export function StopCookingButton({ recipe, ...buttonProps }) {
  const { cookingStore } = useAppStore()
  const [isConfirming, setIsConfirming] = useState(false)

  return (
    <>
      <ActionButton
        label='Stop cooking'
        aria-label={`Stop cooking ${recipe.title}`}
        variant='secondary'
        isSmall
        onPress={() => setIsConfirming(true)}
        {...buttonProps}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title='Stop cooking this?'
        description={`Your progress and timers for “${recipe.title}” are cleared, and nothing goes in your journal. The recipe stays.`}
        confirmLabel='Stop and clear'
        cancelLabel='Carry on'
        onConfirm={() => cookingStore.cancelSession(recipe.id)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  )
}
