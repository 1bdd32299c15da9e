import { FlashList } from '@shopify/flash-list'
import { StyleSheet, View } from 'react-native'
import { useBottomInset } from '../../hooks/useBottomInset.js'
import { theme } from '../../style/theme.js'
import { WITHOUT_SCROLL_ANCHORING } from '../core/scrollAnchoring.js'
import { AisleHeading } from './AisleHeading.js'
import { ShoppingItemRow } from './ShoppingItemRow.js'

/** `rows` are the `listRows` of `ShoppingStore`. */
export function ShoppingItemList({ rows, onEditItem }) {
  const bottomInset = useBottomInset()

  function renderRow({ item: { type, id, isFirst, isLast } }) {
    if (type === 'heading') return <AisleHeading category={id} />
    return (
      <View style={isLast && styles.lastRow}>
        <ShoppingItemRow itemId={id} isFirst={isFirst} isLast={isLast} onEdit={onEditItem} />
      </View>
    )
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={row => row.id}
      getItemType={row => row.type}
      renderItem={renderRow}
      maintainVisibleContentPosition={WITHOUT_SCROLL_ANCHORING}
      keyboardDismissMode='on-drag'
      keyboardShouldPersistTaps='handled'
      contentContainerStyle={{ paddingBottom: bottomInset }}
    />
  )
}

const styles = StyleSheet.create({
  lastRow: { paddingBottom: theme.spacing.lg },
})
