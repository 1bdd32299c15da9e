import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { theme } from '../../style/theme.js'
import { ActionButton } from '../core/ActionButton.js'
import { MenuSheet } from '../core/MenuSheet.js'
import { EditorRowPanel } from './EditorRow.js'
import { FormSection } from './FormSection.js'
import { HeadingField, IngredientFields } from './IngredientFields.js'
import { PasteListSheet } from './PasteListSheet.js'
import { useRowMenu } from './useRowMenu.js'

export const IngredientsSection = observer(function IngredientsSection({ form }) {
  const { openMenu, menuProps } = useRowMenu(form)
  const [addedRowId, setAddedRowId] = useState(null)
  const [isPasteSheetOpen, setIsPasteSheetOpen] = useState(false)
  const rows = form.draft.ingredientRows

  function renderRow(row) {
    const number = rows.filter(({ kind }) => kind === row.kind).indexOf(row) + 1
    const rowProps = { form, row, number, onOpenMenu: openMenu }
    if (row.kind === 'heading') return <HeadingField key={row.id} {...rowProps} />
    return <IngredientFields key={row.id} {...rowProps} autoFocus={row.id === addedRowId} />
  }

  const pasteButton = (
    <ActionButton
      label='Paste a list'
      variant='link'
      isSmall
      onPress={() => setIsPasteSheetOpen(true)}
      style={styles.pasteButton}
    />
  )

  return (
    <FormSection label='Ingredients' accessory={pasteButton}>
      <EditorRowPanel addLabel='Add ingredient' onAdd={() => setAddedRowId(form.addRow('ingredient').id)}>
        {rows.map(renderRow)}
      </EditorRowPanel>
      <MenuSheet {...menuProps} />
      <PasteListSheet form={form} isOpen={isPasteSheetOpen} onClose={() => setIsPasteSheetOpen(false)} />
    </FormSection>
  )
})

const styles = StyleSheet.create({
  // The touch target extends into the gaps above and below the label.
  pasteButton: { marginVertical: -theme.spacing.sm },
})
