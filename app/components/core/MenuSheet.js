import { GlassSheet } from './GlassSheet.js'
import { ListRow } from './ListRow.js'
import { RowPanel } from './Panel.js'

/** A sheet of actions. Each of `items` holds `ListRow` props. Choosing one calls `onClose` and then its `onPress`. */
export function MenuSheet({ isOpen, title, items, onClose }) {
  function selectItem(item) {
    onClose()
    item.onPress()
  }

  return (
    <GlassSheet isOpen={isOpen} title={title} onClose={onClose}>
      <RowPanel>
        {items.map(item => (
          <ListRow key={item.label} trailingIcon={null} {...item} onPress={() => selectItem(item)} />
        ))}
      </RowPanel>
    </GlassSheet>
  )
}
