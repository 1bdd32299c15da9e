/** Groups consecutive `ingredients` with the same `sectionTitle` into `{ title, ingredients }`. */
export function groupIngredientsBySection(ingredients) {
  const sections = []
  for (const ingredient of ingredients) {
    if (sections.at(-1)?.title !== ingredient.sectionTitle)
      sections.push({ title: ingredient.sectionTitle, ingredients: [] })
    sections.at(-1).ingredients.push(ingredient)
  }
  return sections
}
