import { observer } from 'mobx-react-lite'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useAppStore } from '../../context/AppStoreContext.js'
import { formatList, joinDetails } from '../../messages/formatting.js'
import { formatItemAmount } from '../../messages/shopping.js'
import { createSelectedStyle, theme } from '../../style/theme.js'
import { AppText } from '../core/AppText.js'
import { CheckboxRow } from '../core/CheckboxRow.js'
import { Icon } from '../core/Icon.js'
import { PanelListItem } from '../core/PanelListItem.js'
import { PressableScale } from '../core/PressableScale.js'

// Beyond either limit, an amount beside the name would leave the name too narrow, so it moves below.
const MAX_INLINE_FONT_SCALE = 1.2
const MAX_INLINE_AMOUNT_LENGTH = 12

function formatItemLabel({ name, haveIt, sourceRecipeTitles }, amount) {
  const sources = sourceRecipeTitles.length > 0 && `for ${formatList(sourceRecipeTitles)}`
  return [name, amount, haveIt && 'have it', sources].filter(Boolean).join(', ')
}

function ItemDetails({ amount, haveIt, style }) {
  return (
    <View style={[styles.details, style]}>
      {haveIt && (
        <View style={styles.badge}>
          <AppText variant='caption' isBold color={theme.colors.success}>
            have it
          </AppText>
        </View>
      )}
      {Boolean(amount) && (
        <AppText isMuted style={styles.amount}>
          {amount}
        </AppText>
      )}
    </View>
  )
}

/** One list item. The list is virtualized, so the rows of an aisle draw its panel together, by `isFirst` and `isLast`. */
export const ShoppingItemRow = observer(function ShoppingItemRow({ itemId, isFirst, isLast, onEdit }) {
  const { preferencesStore, shoppingStore } = useAppStore()
  const { fontScale } = useWindowDimensions()
  const item = shoppingStore.getItem(itemId)
  // The list can render a deleted item once more before it recycles the row.
  if (!item) return null
  const amount = formatItemAmount(item, preferencesStore.getAmountOptions())
  const isAmountInline = fontScale <= MAX_INLINE_FONT_SCALE && amount.length <= MAX_INLINE_AMOUNT_LENGTH

  return (
    <PanelListItem isFirst={isFirst} isLast={isLast}>
      <View style={styles.row}>
        <CheckboxRow
          label={formatItemLabel(item, amount)}
          isChecked={item.checked}
          onChange={checked => shoppingStore.setChecked(itemId, checked)}
          style={styles.fill}
        >
          <View style={styles.fill}>
            <AppText isMuted={item.checked} style={item.checked && styles.checkedName}>
              {item.name}
            </AppText>
            {!isAmountInline && <ItemDetails amount={amount} haveIt={item.haveIt} />}
            {item.sourceRecipeTitles.length > 0 && (
              <AppText variant='caption' isMuted>
                {joinDetails(item.sourceRecipeTitles)}
              </AppText>
            )}
          </View>
        </CheckboxRow>
        <PressableScale aria-label={`Edit ${item.name}`} onPress={() => onEdit(item)} style={styles.editButton}>
          {isAmountInline && <ItemDetails amount={amount} haveIt={item.haveIt} style={styles.inlineDetails} />}
          <Icon name='dots-vertical' size={18} color={theme.colors.outline} />
        </PressableScale>
      </View>
    </PanelListItem>
  )
})

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginRight: -theme.spacing.lg },
  fill: { flex: 1 },
  checkedName: { textDecorationLine: 'line-through' },
  editButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: theme.spacing.xs,
    minWidth: theme.sizes.touchTarget,
    maxWidth: '50%',
    padding: theme.spacing.sm,
  },
  details: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: theme.spacing.sm,
  },
  inlineDetails: { justifyContent: 'flex-end' },
  amount: { flexShrink: 1 },
  badge: {
    ...createSelectedStyle(theme.colors.success),
    paddingHorizontal: theme.spacing.sm,
    paddingVertical: 3,
    borderRadius: theme.radius.round,
    borderWidth: 1,
  },
})
