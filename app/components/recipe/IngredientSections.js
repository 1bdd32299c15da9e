import { Fragment } from 'react'
import { groupIngredientsBySection } from '../../../domain/ingredientSections.js'
import { RowPanel } from '../core/Panel.js'
import { SectionLabel } from '../core/SectionLabel.js'

/** One panel for each section of `ingredients`. `renderIngredient` returns a keyed row. */
export function IngredientSections({ ingredients, renderIngredient }) {
  return groupIngredientsBySection(ingredients).map(section => (
    <Fragment key={section.ingredients[0].id}>
      {Boolean(section.title) && <SectionLabel>{section.title}</SectionLabel>}
      <RowPanel>{section.ingredients.map(renderIngredient)}</RowPanel>
    </Fragment>
  ))
}
