import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { ActionButton } from '../core/ActionButton.js'
import { Banner } from '../core/Banner.js'
import { ConfirmSheet } from '../core/ConfirmSheet.js'

/** Explains why the editor opened with unsaved content: it was pasted, or restored from an earlier launch. */
export const DraftNotice = observer(function DraftNotice({ form, isPasted }) {
  const [isRestored, setIsRestored] = useState(() => form.hasChanges)
  const [isConfirming, setIsConfirming] = useState(false)

  function startOver() {
    form.discardChanges()
    setIsRestored(false)
  }

  if (isPasted) {
    return <Banner icon='content-paste' title='Check it over' description='Anything I couldn’t place is in Notes.' />
  }
  return (
    <>
      {isRestored && (
        <Banner icon='history' title='Draft restored' description='It isn’t saved yet.'>
          <ActionButton label='Start over' variant='link' isSmall onPress={() => setIsConfirming(true)} />
        </Banner>
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        title='Discard this draft?'
        description={form.isNewRecipe ? 'You’ll get a blank recipe.' : 'You’ll get the recipe as it was last saved.'}
        confirmLabel='Discard'
        cancelLabel='Keep editing'
        onConfirm={startOver}
        onClose={() => setIsConfirming(false)}
      />
    </>
  )
})
