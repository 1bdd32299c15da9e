import { useAppStore } from '../../context/AppStoreContext.js'
import { GlassSheet } from '../core/GlassSheet.js'
import { ShoppingItemForm } from './ShoppingItemForm.js'

/** Edits or removes `item`, which the caller keeps while the sheet closes. */
export function ShoppingItemSheet({ item, isOpen, onClose }) {
  const { shoppingStore } = useAppStore()

  function saveItem(changes) {
    onClose()
    shoppingStore.updateItem(item.id, changes)
  }

  function removeItem() {
    onClose()
    shoppingStore.removeItem(item.id)
  }

  return (
    <GlassSheet isOpen={isOpen} title='Edit item' onClose={onClose}>
      <ShoppingItemForm item={item} onSave={saveItem} onRemove={removeItem} />
    </GlassSheet>
  )
}
