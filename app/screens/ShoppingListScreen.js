import { observer } from 'mobx-react-lite'
import { useCallback, useState } from 'react'
import { StyleSheet } from 'react-native'
import { IconButton } from '../components/core/IconButton.js'
import { QuickAddField } from '../components/core/QuickAddField.js'
import { Screen } from '../components/core/Screen.js'
import { TabHeader } from '../components/core/ScreenHeader.js'
import { EmptyShoppingList } from '../components/shopping/EmptyShoppingList.js'
import { ShoppingItemList } from '../components/shopping/ShoppingItemList.js'
import { ShoppingItemSheet } from '../components/shopping/ShoppingItemSheet.js'
import { ShoppingSummary } from '../components/shopping/ShoppingSummary.js'
import { useAppStore } from '../context/AppStoreContext.js'
import { formatTypedAddition } from '../messages/shopping.js'
import { theme } from '../style/theme.js'

const MAX_TYPED_ITEM_LENGTH = 120

export const ShoppingListScreen = observer(function ShoppingListScreen() {
  const { shoppingStore } = useAppStore()
  const [sheet, setSheet] = useState({ item: null, isOpen: false })
  const editItem = useCallback(item => setSheet({ item, isOpen: true }), [])
  const { listRows } = shoppingStore
  const hasItems = listRows.length > 0

  return (
    <Screen isEdgeToEdge={hasItems}>
      <TabHeader title='Shopping'>
        {hasItems && (
          <IconButton label='Share list' icon='share-variant-outline' onPress={() => shoppingStore.shareList()} />
        )}
      </TabHeader>
      <QuickAddField
        label='Add an item'
        placeholder='Add an item, like “2 lemons”'
        maxLength={MAX_TYPED_ITEM_LENGTH}
        onAdd={text => formatTypedAddition(shoppingStore.addTypedItem(text))}
        style={styles.field}
      />
      {hasItems ? (
        <>
          <ShoppingSummary />
          <ShoppingItemList rows={listRows} onEditItem={editItem} />
        </>
      ) : (
        <EmptyShoppingList />
      )}
      <ShoppingItemSheet {...sheet} onClose={() => setSheet({ ...sheet, isOpen: false })} />
    </Screen>
  )
})

const styles = StyleSheet.create({
  field: { marginHorizontal: theme.spacing.lg },
})
