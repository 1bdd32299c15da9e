import { FlashList } from '@shopify/flash-list'
import { StyleSheet, View } from 'react-native'
import { useBottomInset } from '../../hooks/useBottomInset.js'
import { theme } from '../../style/theme.js'
import { AisleHeading } from './AisleHeading.js'
import { ShoppingItemRow } from './ShoppingItemRow.js'

// FlashList's default anchors the first visible row, which would hide an aisle that is inserted above it.
const WITHOUT_SCROLL_ANCHOR = { disabled: true }

/** `rows` are the `listRows` of `ShoppingStore`. */
export function ShoppingItemList({ rows, onEditItem }) {
  const bottomInset = useBottomInset()

  function renderRow({ item: { type, id, isFirst, isLast } }) {
    return (
      <View style={styles.row}>
        {type === 'heading' ? (
          <AisleHeading category={id} />
        ) : (
          <ShoppingItemRow itemId={id} isFirst={isFirst} isLast={isLast} onEdit={onEditItem} />
        )}
      </View>
    )
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={row => row.id}
      getItemType={row => row.type}
      renderItem={renderRow}
      maintainVisibleContentPosition={WITHOUT_SCROLL_ANCHOR}
      keyboardDismissMode='on-drag'
      keyboardShouldPersistTaps='handled'
      contentContainerStyle={{ paddingBottom: bottomInset }}
    />
  )
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: theme.spacing.lg },
})
