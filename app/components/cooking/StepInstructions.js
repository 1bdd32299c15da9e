import { observer } from 'mobx-react-lite'
import { Fragment } from 'react'
import { StyleSheet, Text } from 'react-native'
import { getIngredientIllustration } from '../../../domain/ingredientCatalog.js'
import { findIngredientMentions } from '../../../domain/ingredientMentions.js'
import { convertTemperatures } from '../../../domain/temperatures.js'
import { useAccent } from '../../context/AccentContext.js'
import { useAppStore } from '../../context/AppStoreContext.js'
import { useIsCompact } from '../../hooks/useIsCompact.js'
import { formatIngredientLabel } from '../../messages/cooking.js'
import { AppText } from '../core/AppText.js'
import { Chip, ChipGroup } from '../core/Chip.js'

/** The text of `step` with its ingredients underlined, and their amounts for `servings`. */
export const StepInstructions = observer(function StepInstructions({ recipe, step, servings }) {
  const { preferencesStore } = useAppStore()
  const accent = useAccent()
  const isCompact = useIsCompact()
  const amountOptions = preferencesStore.getAmountOptions(servings / recipe.baseServings)
  const text = convertTemperatures(step.text, amountOptions.measurementSystem)
  const mentions = findIngredientMentions(text, recipe.ingredients)
  const ingredients = [...new Set(mentions.map(mention => mention.ingredient))]

  return (
    <>
      <AppText variant='step' style={isCompact && styles.compactText}>
        {mentions.map(({ start, end }, index) => (
          <Fragment key={start}>
            {text.slice(mentions[index - 1]?.end ?? 0, start)}
            <Text style={[styles.mention, { color: accent }]}>{text.slice(start, end)}</Text>
          </Fragment>
        ))}
        {text.slice(mentions.at(-1)?.end ?? 0)}
      </AppText>
      {ingredients.length > 0 && (
        <ChipGroup>
          {ingredients.map(ingredient => (
            <Chip
              key={ingredient.id}
              illustration={getIngredientIllustration(ingredient.name)}
              label={formatIngredientLabel(ingredient, amountOptions)}
            />
          ))}
        </ChipGroup>
      )}
    </>
  )
})

const styles = StyleSheet.create({
  compactText: { fontSize: 20, lineHeight: 27 },
  mention: { textDecorationLine: 'underline' },
})
