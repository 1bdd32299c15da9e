import { useCallback, useState } from 'react'
import { ROW_KIND_LABELS } from '../../messages/recipeEditor.js'

function createMenuItems(form, row) {
  const { index, isFirst, isLast } = form.getRowPosition(row)
  const createItem = (label, icon, onPress) => ({ label, icon, onPress })
  const isIngredient = row.kind === 'ingredient'

  return [
    !isFirst && createItem('Move up', 'arrow-up', () => form.moveRow(row, -1)),
    !isLast && createItem('Move down', 'arrow-down', () => form.moveRow(row, 1)),
    row.note === null && createItem('Add a note', 'note-plus-outline', () => form.updateRow(row, { note: '' })),
    isIngredient && createItem('Add a heading above', 'format-title', () => form.addRow('heading', index)),
    row.kind === 'step'
      ? createItem('Add a step below', 'plus', () => form.addRow('step', index + 1))
      : createItem('Add an ingredient below', 'plus', () => form.addRow('ingredient', index + 1)),
    { ...createItem('Remove', 'trash-can-outline', () => form.removeRow(row)), isDestructive: true },
  ].filter(Boolean)
}

/**
 * Returns the `menuProps` of the one `MenuSheet` that a list of rows shares, and `openMenu(row, number)`. That function
 * is stable, so a keystroke re-renders only its own row.
 */
export function useRowMenu(form) {
  const [menu, setMenu] = useState({ isOpen: false, title: '', items: [] })
  const openMenu = useCallback(
    (row, number) =>
      setMenu({ isOpen: true, title: `${ROW_KIND_LABELS[row.kind]} ${number}`, items: createMenuItems(form, row) }),
    [form],
  )
  return { openMenu, menuProps: { ...menu, onClose: () => setMenu({ ...menu, isOpen: false }) } }
}
