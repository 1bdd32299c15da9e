import { useEffect, useRef } from 'react'
import { parseItemForm } from '../../../domain/shoppingItemForm.js'
import { useAppStore } from '../../context/AppStoreContext.js'
import { ITEM_FIELD_ERRORS } from '../../messages/shopping.js'
import { GlassSheet } from '../core/GlassSheet.js'
import { ShoppingItemForm } from './ShoppingItemForm.js'

/** Edits or removes `item`, which the caller keeps while the sheet closes. Closing the sheet saves a valid change. */
export function ShoppingItemSheet({ item, isOpen, onClose }) {
  const { shoppingStore, snackbarStore } = useAppStore()
  const editedFormRef = useRef(null)

  useEffect(() => {
    editedFormRef.current = null
  }, [isOpen])

  function saveAndClose() {
    onClose()
    if (!editedFormRef.current) return
    const { changes, invalidFields } = parseItemForm(editedFormRef.current, item)
    if (changes) shoppingStore.updateItem(item.id, changes)
    else snackbarStore.showMessage(`That change wasn’t saved. ${ITEM_FIELD_ERRORS[invalidFields[0]]}`)
  }

  function removeItem() {
    onClose()
    shoppingStore.removeItem(item.id)
  }

  return (
    <GlassSheet isOpen={isOpen} title='Edit item' onClose={saveAndClose}>
      <ShoppingItemForm
        item={item}
        onChange={form => (editedFormRef.current = form)}
        onSave={saveAndClose}
        onRemove={removeItem}
      />
    </GlassSheet>
  )
}
