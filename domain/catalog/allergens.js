import { DIET_GROUPS } from './groups.js'

/**
 * Restrictions that exclude whole FOOD_GROUPS. `aliases` lists what a user may type, in the catalog's name format.
 * `label` and `examples` are shown to the user.
 */
export const ALLERGENS = [
  {
    label: 'gluten',
    groups: ['gluten'],
    aliases: 'gluten, coeliac, celiac, gf, glutenfree, cereal containing gluten',
    examples: ['bread', 'pasta', 'soy sauce'],
  },
  { label: 'wheat', groups: ['wheat'], aliases: 'wheat, wheat flour', examples: ['bread', 'pasta', 'couscous'] },
  {
    label: 'dairy',
    groups: ['dairy'],
    aliases: 'dairy, dairyfree, milk, cow milk, lactose, casein, whey, cmpa, cmpi',
    examples: ['milk', 'butter', 'cheese'],
  },
  {
    label: 'eggs',
    groups: ['egg'],
    aliases: 'egg, egg white, egg yolk, hen egg, chicken egg, albumen',
    examples: ['mayonnaise', 'meringue', 'egg noodles'],
  },
  {
    label: 'peanuts',
    groups: ['peanut'],
    aliases: 'peanut, pea nut, groundnut, monkey nut, arachis, peanut butter, peanut oil',
    examples: ['peanut butter', 'satay', 'groundnut oil'],
  },
  {
    label: 'tree nuts',
    groups: ['tree-nut'],
    aliases: 'tree nut, treenut',
    examples: ['almonds', 'pesto', 'marzipan'],
  },
  { label: 'nuts', groups: ['tree-nut', 'peanut'], aliases: 'nut, nutfree', examples: ['peanuts', 'almonds', 'pesto'] },
  { label: 'soy', groups: ['soy'], aliases: 'soy, soybean, soy bean, soja', examples: ['tofu', 'miso', 'soy sauce'] },
  {
    label: 'fish',
    groups: ['fish'],
    aliases: 'fish, finfish, fin fish',
    examples: ['salmon', 'anchovies', 'Worcestershire sauce'],
  },
  {
    label: 'shellfish',
    groups: ['crustacean', 'mollusc'],
    aliases: 'shellfish, shell fish',
    examples: ['prawns', 'crab', 'oyster sauce'],
  },
  { label: 'crustaceans', groups: ['crustacean'], aliases: 'crustacean', examples: ['prawns', 'crab', 'shrimp paste'] },
  {
    label: 'molluscs',
    groups: ['mollusc'],
    aliases: 'mollusc, mollusk, bivalve',
    examples: ['mussels', 'squid', 'oyster sauce'],
  },
  {
    label: 'seafood',
    groups: ['fish', 'crustacean', 'mollusc'],
    aliases: 'seafood, sea food',
    examples: ['fish', 'prawns', 'mussels'],
  },
  {
    label: 'sesame',
    groups: ['sesame'],
    aliases: 'sesame, sesame seed, sesame oil',
    examples: ['tahini', 'hummus', 'za’atar'],
  },
  { label: 'celery', groups: ['celery'], aliases: 'celery, celeriac', examples: ['celeriac', 'celery salt', 'stock'] },
  {
    label: 'mustard',
    groups: ['mustard'],
    aliases: 'mustard, mustard seed',
    examples: ['Dijon', 'vinaigrette', 'curry powder'],
  },
  {
    label: 'lupin',
    groups: ['lupin'],
    aliases: 'lupin, lupine, lupini, lupin flour',
    examples: ['lupin flour', 'lupini beans'],
  },
  {
    label: 'sulphites',
    groups: ['sulphite'],
    aliases: 'sulphite, sulphur dioxide, sulfur dioxide, sulphur, sulfur, so2, metabisulphite, metabisulfite',
    examples: ['wine', 'wine vinegar', 'dried apricots'],
  },
  {
    label: 'meat',
    groups: ['meat', 'slaughter-byproduct'],
    aliases: 'meat, pescatarian',
    examples: ['beef', 'chicken', 'gelatin'],
  },
  {
    label: 'red meat',
    groups: ['red-meat', 'slaughter-byproduct'],
    aliases: 'red meat, alpha gal',
    examples: ['beef', 'pork', 'lamb'],
  },
  {
    label: 'pork',
    groups: ['pork', 'slaughter-byproduct'],
    aliases: 'pork, pig',
    examples: ['bacon', 'chorizo', 'lard'],
  },
  { label: 'beef', groups: ['beef', 'slaughter-byproduct'], aliases: 'beef', examples: ['steak', 'veal', 'suet'] },
  { label: 'lamb', groups: ['lamb'], aliases: 'lamb, mutton', examples: ['mutton', 'merguez'] },
  { label: 'poultry', groups: ['poultry'], aliases: 'poultry', examples: ['chicken', 'turkey', 'duck'] },
  {
    label: 'meat and seafood',
    groups: DIET_GROUPS.vegetarian,
    aliases: 'vegetarian',
    examples: ['chicken', 'fish', 'gelatin'],
  },
  {
    label: 'animal products',
    groups: DIET_GROUPS.vegan,
    aliases: 'animal product, vegan',
    examples: ['meat', 'dairy', 'eggs'],
  },
  { label: 'alcohol', groups: ['alcohol'], aliases: 'alcohol, booze', examples: ['wine', 'beer', 'mirin'] },
]
