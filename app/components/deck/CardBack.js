import { observer } from 'mobx-react-lite'
import { StyleSheet } from 'react-native'
import { useAppStore } from '../../context/AppStoreContext.js'
import { joinDetails } from '../../messages/formatting.js'
import { theme } from '../../style/theme.js'
import { AppText } from '../core/AppText.js'
import { DividedList } from '../core/Panel.js'
import { IngredientRow } from '../recipe/IngredientRow.js'
import { formatPantryCoverage } from '../recipe/PantryCoverageChip.js'

export const CardBack = observer(function CardBack({ recipe }) {
  const pantryCoverage = formatPantryCoverage(recipe, useAppStore().pantryStore)

  return (
    <>
      <AppText role='heading' variant='title'>
        {recipe.title}
      </AppText>
      <AppText variant='small' isMuted style={styles.details}>
        {joinDetails([`Serves ${recipe.baseServings}`, pantryCoverage && `you have ${pantryCoverage}`])}
      </AppText>
      <DividedList>
        {recipe.ingredients.map(ingredient => (
          <IngredientRow key={ingredient.id} ingredient={ingredient} />
        ))}
      </DividedList>
    </>
  )
})

const styles = StyleSheet.create({
  details: { marginVertical: theme.spacing.sm },
})
