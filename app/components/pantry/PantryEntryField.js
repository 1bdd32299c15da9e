import { useAppStore } from '../../context/AppStoreContext.js'
import { formatPantryAddition } from '../../messages/pantry.js'
import { QuickAddField } from '../core/QuickAddField.js'

export function PantryEntryField({ style }) {
  const { pantryStore } = useAppStore()
  return (
    <QuickAddField
      label='Add to your pantry'
      accessibilityHint='Separate several things with commas'
      placeholder='Or type it: eggs, rice, lemons'
      onAdd={text => formatPantryAddition(pantryStore.addTypedItems(text).length)}
      style={style}
    />
  )
}
