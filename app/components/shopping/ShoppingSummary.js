import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'
import { useAppStore } from '../../context/AppStoreContext.js'
import { formatListSummary } from '../../messages/shopping.js'
import { theme } from '../../style/theme.js'
import { ActionButton } from '../core/ActionButton.js'
import { AppText } from '../core/AppText.js'

export const ShoppingSummary = observer(function ShoppingSummary() {
  const { shoppingStore } = useAppStore()
  const { counts } = shoppingStore

  return (
    <View style={styles.summary}>
      <AppText variant='small' isMuted style={styles.counts}>
        {formatListSummary(counts)}
      </AppText>
      {counts.checkedCount > 0 && (
        <ActionButton
          label='Clear checked'
          variant='link'
          isSmall
          onPress={() => shoppingStore.clearChecked()}
          style={styles.clearButton}
        />
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    minHeight: theme.sizes.touchTarget,
    paddingHorizontal: theme.spacing.lg,
  },
  counts: { flex: 1 },
  clearButton: { maxWidth: '45%' },
})
