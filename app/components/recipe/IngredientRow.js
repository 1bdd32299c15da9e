import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'
import { formatAmount } from '../../../domain/amounts.js'
import { getIngredientIllustration } from '../../../domain/ingredientCatalog.js'
import { useAppStore } from '../../context/AppStoreContext.js'
import { theme } from '../../style/theme.js'
import { AppText } from '../core/AppText.js'
import { Icon } from '../core/Icon.js'
import { Illustration } from '../core/Illustration.js'

export const IngredientRow = observer(function IngredientRow({ ingredient, scaleFactor }) {
  const { pantryStore, preferencesStore } = useAppStore()

  return (
    <View accessible style={styles.row}>
      <Illustration name={getIngredientIllustration(ingredient.name)} size={28} />
      <View style={styles.names}>
        <AppText>{ingredient.name}</AppText>
        {Boolean(ingredient.note) && (
          <AppText variant='caption' isMuted>
            {ingredient.note}
          </AppText>
        )}
      </View>
      {pantryStore.hasIngredient(ingredient.name) && (
        <View role='img' aria-label='In your pantry' collapsable={false}>
          <Icon name='check-circle' size={16} color={theme.colors.success} />
        </View>
      )}
      <AppText isMuted style={styles.amount}>
        {formatAmount(ingredient, preferencesStore.getAmountOptions(scaleFactor))}
      </AppText>
    </View>
  )
})

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md, minHeight: 50, paddingVertical: 6 },
  names: { flex: 1 },
  amount: { maxWidth: '40%', textAlign: 'right' },
})
