/**
 * A food in `products` does not contain the groups in `replaces` when it directly follows a word in `bases`:
 * "macadamia milk" is not dairy, and "lentil pasta" is not wheat. The base keeps its own groups.
 * `products` holds catalog names and kinds.
 */
export const SUBSTITUTES = [
  {
    replaces: ['dairy'],
    products: ['milk', 'milk powder', 'condensed milk', 'evaporated milk'],
    bases:
      'almond cashew coconut flax hazelnut hemp macadamia nut oat pea peanut pecan pistachio quinoa rice soy walnut',
  },
  {
    replaces: ['dairy', 'animal-rennet'],
    products: ['cream', 'yogurt', 'cream cheese', 'cheese', 'margarine'],
    bases: 'cashew soy tofu',
  },
  { replaces: ['dairy'], products: ['yogurt'], bases: 'almond oat plant' },
  { replaces: ['dairy'], products: ['cream'], bases: 'oat plant' },
  { replaces: ['dairy'], products: ['butter'], bases: 'macadamia pistachio plant seed sesame shea' },
  { replaces: ['egg'], products: ['mayonnaise', 'aioli', 'meringue'], bases: 'aquafaba' },
  { replaces: ['egg', 'dairy'], products: ['omelette', 'frittata'], bases: 'besan chickpea tofu' },
  { replaces: ['meat'], products: ['bacon', 'sausage'], bases: 'seitan tempeh tofu' },
  {
    replaces: ['gluten'],
    products: ['flour'],
    bases: `almond amaranth arrowroot banana bean buckwheat cashew cassava chestnut coconut corn flax flaxseed garbanzo
      hazelnut hemp lentil lupin maize manioc masa millet nut pea peanut pecan pistachio plantain potato quinoa rice
      sorghum tapioca teff walnut yuca`,
  },
  {
    replaces: ['gluten', 'egg'],
    products: ['pasta', 'noodle'],
    bases: 'cassava chickpea kelp konjac lentil quinoa rice shirataki starch',
  },
  { replaces: ['gluten'], products: ['tortilla'], bases: 'cabbage cassava collard corn lettuce maize nori' },
]
