import { StyleSheet, View } from 'react-native'
import { formatAmount } from '../../../domain/amounts.js'
import { getIngredientIllustration } from '../../../domain/ingredientCatalog.js'
import { formatIngredientLabel } from '../../messages/cooking.js'
import { AppText } from '../core/AppText.js'
import { CheckboxRow } from '../core/CheckboxRow.js'
import { Illustration } from '../core/Illustration.js'

/** `amountOptions` are those of `formatAmount`. */
export function ChecklistRow({ ingredient, amountOptions, isChecked, onChange }) {
  const label = [formatIngredientLabel(ingredient, amountOptions), ingredient.note].filter(Boolean).join(', ')

  return (
    <CheckboxRow label={label} isChecked={isChecked} onChange={onChange}>
      <View style={styles.names}>
        <AppText isMuted={isChecked} style={isChecked && styles.checkedName}>
          {ingredient.name}
        </AppText>
        {Boolean(ingredient.note) && (
          <AppText variant='caption' isMuted>
            {ingredient.note}
          </AppText>
        )}
      </View>
      <AppText isMuted style={styles.amount}>
        {formatAmount(ingredient, amountOptions)}
      </AppText>
      <Illustration name={getIngredientIllustration(ingredient.name)} size={28} />
    </CheckboxRow>
  )
}

const styles = StyleSheet.create({
  names: { flex: 1 },
  checkedName: { textDecorationLine: 'line-through' },
  amount: { maxWidth: '40%', textAlign: 'right' },
})
