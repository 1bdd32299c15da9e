import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'
import { useAppStore } from '../../context/AppStoreContext.js'
import { formatList, joinDetails } from '../../messages/formatting.js'
import { formatItemAmount } from '../../messages/shopping.js'
import { createSelectedStyle, glassStyle, theme } from '../../style/theme.js'
import { AppText } from '../core/AppText.js'
import { CheckboxRow } from '../core/CheckboxRow.js'
import { Icon } from '../core/Icon.js'
import { Divider } from '../core/Panel.js'
import { PressableScale } from '../core/PressableScale.js'

function formatItemLabel({ name, haveIt, sourceRecipeTitles }, amount) {
  const sources = sourceRecipeTitles.length > 0 && `for ${formatList(sourceRecipeTitles)}`
  return [name, amount, haveIt && 'have it', sources].filter(Boolean).join(', ')
}

function HaveItBadge() {
  return (
    <View style={styles.badge}>
      <AppText variant='caption' isBold color={theme.colors.success}>
        have it
      </AppText>
    </View>
  )
}

/** One list item. The list is virtualized, so the rows of an aisle draw its panel together, by `isFirst` and `isLast`. */
export const ShoppingItemRow = observer(function ShoppingItemRow({ itemId, isFirst, isLast, onEdit }) {
  const { preferencesStore, shoppingStore } = useAppStore()
  const item = shoppingStore.getItem(itemId)
  // The list can render a deleted item once more before it recycles the row.
  if (!item) return null
  const amount = formatItemAmount(item, preferencesStore.getAmountOptions())

  return (
    <View style={[styles.panelSegment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {!isFirst && <Divider />}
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
            {item.sourceRecipeTitles.length > 0 && (
              <AppText variant='caption' isMuted>
                {joinDetails(item.sourceRecipeTitles)}
              </AppText>
            )}
          </View>
        </CheckboxRow>
        <PressableScale aria-label={`Edit ${item.name}`} onPress={() => onEdit(item)} style={styles.editButton}>
          <View style={styles.details}>
            {item.haveIt && <HaveItBadge />}
            {Boolean(amount) && (
              <AppText isMuted style={styles.amount}>
                {amount}
              </AppText>
            )}
          </View>
          <Icon name='dots-vertical' size={18} color={theme.colors.outline} />
        </PressableScale>
      </View>
    </View>
  )
})

const styles = StyleSheet.create({
  panelSegment: { ...glassStyle, paddingHorizontal: theme.spacing.lg, borderTopWidth: 0, borderBottomWidth: 0 },
  firstSegment: {
    borderTopWidth: 1,
    borderTopLeftRadius: theme.radius.panel,
    borderTopRightRadius: theme.radius.panel,
  },
  lastSegment: {
    marginBottom: theme.spacing.lg,
    borderBottomWidth: 1,
    borderBottomLeftRadius: theme.radius.panel,
    borderBottomRightRadius: theme.radius.panel,
  },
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
    justifyContent: 'flex-end',
    columnGap: theme.spacing.sm,
  },
  amount: { flexShrink: 1, textAlign: 'right' },
  badge: {
    ...createSelectedStyle(theme.colors.success),
    paddingHorizontal: theme.spacing.sm,
    paddingVertical: 3,
    borderRadius: theme.radius.round,
    borderWidth: 1,
  },
})
