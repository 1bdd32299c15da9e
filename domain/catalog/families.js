/**
 * Foods that are made from, or are a variety of, the food on the left, and whose names do not say so.
 * Keys are the first name of a catalog food.
 */
export const DERIVED_FOODS = {
  almond: `marcona, marzipan, frangipane, amaretti, amaretto, disaronno, macaron, macaroon, bakewell, battenberg,
    financier, friand, stollen, biscotti, orgeat, romesco, ajo blanco, toblerone, amandine`,
  anchovy: 'worcestershire sauce, caesar, tapenade, puttanesca, bagna cauda, green goddess, colatura, boquerone',
  apple: 'cider, calvados',
  avocado: 'guacamole',
  barley: 'malt, malted, beer, miso',
  buckwheat: 'soba, kasha',
  cabbage: 'savoy, coleslaw, sauerkraut, kimchi',
  cashew: 'korma, tikka masala sauce',
  cheese: 'pesto, alfredo, carbonara, caesar, fondue, mornay, pizza, quesadilla, cheesecake, tiramisu, caprese',
  chicken: 'schmaltz, giblet',
  chickpea: 'hummus, falafel, gram flour, aquafaba, socca',
  chili:
    'sriracha, tabasco, hot sauce, harissa, gochujang, sambal, kimchi, curry paste, peri peri, nduja, buffalo sauce',
  chocolate: 'cocoa, brownie, nutella, mocha, oreo',
  cocoa: 'chocolate, brownie, nutella, mocha, oreo',
  corn: `cornflour, cornmeal, cornbread, cornflake, polenta, grits, hominy, masa, popcorn, tortilla chip, taco shell,
    arepa`,
  cucumber: 'gherkin, tzatziki, raita',
  garlic: 'aioli, toum, pesto, chimichurri, tzatziki, hummus',
  gelatin: 'jello, jelly cube, aspic, marshmallow, gummy, panna cotta',
  grape: 'raisin, sultana, wine, balsamic',
  hazelnut: 'nutella, gianduja, frangelico, ferrero, dukkah, romesco',
  honey: 'honeycomb, honeyed, mead, baklava',
  lemon: 'lemonade, limoncello',
  oat: 'granola, muesli, flapjack, oatcake, hobnob',
  olive: 'tapenade',
  onion: 'shallot, mirepoix',
  orange: 'mandarin, clementine, satsuma, tangerine, marmalade, cointreau, triple sec, grand marnier',
  pistachio: 'mortadella, kulfi, halva',
  plum: 'prune, damson, greengage',
  potato: 'fries, crisps, gnocchi, hash brown, tater tot, latke',
  prawn: 'langoustine, sambal, xo sauce, kimchi, red curry paste, green curry paste, thai curry paste, laksa paste',
  rice: 'mochi, mochiko, sake, mirin, poha, tteok',
  tomato: 'ketchup, marinara, pasta sauce, pizza sauce, salsa, pico de gallo, bolognese, barbecue sauce, gazpacho',
  walnut: 'muhammara, nocino, carrot cake, waldorf, fesenjan',
}

/** Foods whose names contain the name on the left, and which are unrelated to it. */
export const LOOKALIKE_FOODS = {
  apple: 'custard apple',
  banana: 'shallot, banana pepper',
  bean: 'vanilla pod, vanilla paste, coffee bean, jelly bean, baking bean',
  cherry: 'cherry tomato, cherry pepper',
  grape: 'grape tomato',
  lemon: 'lemongrass, lemon thyme, lemon balm, lemon sole',
  orange: 'orange pepper',
  plum: 'plum tomato, peeled plum tomato',
  potato: 'sweet potato',
  rice: 'cauliflower rice',
}

/** Foods that may contain any member of the group on the left: "mixed nuts" conflicts with a walnut allergy. */
export const UNSPECIFIC_FOODS = {
  'tree-nut': 'nut, nut butter, nut milk, nut roast, trail mix, praline, nougat, pesto, baklava, granola, muesli',
  fish: 'fish, white fish, fish stock, fish sauce, fish cake, fish finger, seafood',
  crustacean: 'shellfish, seafood',
  mollusc: 'shellfish, seafood',
  meat: 'meat, mince, stock, stock cube, gravy, sausage, meatball, rib, liver, charcuterie',
}

/** Plant families that a user may type. `members` are catalog names. */
export const FOOD_FAMILIES = [
  {
    label: 'citrus',
    aliases: 'citrus, citrus fruit',
    members: 'citrus, lemon, lime, orange, grapefruit, pomelo, kumquat, yuzu, calamansi, bergamot, ponzu, candied peel',
    examples: ['lemon', 'lime', 'orange'],
  },
  {
    label: 'nightshades',
    aliases: 'nightshade, night shade',
    members: 'tomato, potato, aubergine, bell pepper, chili, paprika, pimenton, pimento, piquillo, tomatillo, goji',
    examples: ['tomatoes', 'potatoes', 'peppers'],
  },
  { label: 'spicy food', aliases: 'spicy', members: 'chili', examples: ['chillies', 'harissa', 'hot sauce'] },
  {
    label: 'alliums',
    aliases: 'allium',
    members: 'onion, garlic, leek, chive, ramp',
    examples: ['onion', 'garlic', 'leeks'],
  },
  {
    label: 'legumes',
    aliases: 'legume, pulse',
    members: 'bean, lentil, pea, chickpea, peanut, soy sauce, soybean, tofu, tempeh, edamame, miso, tamari, lupin',
    examples: ['beans', 'lentils', 'peanuts'],
  },
  {
    label: 'seeds',
    aliases: 'seed',
    members: 'seed, sesame, tahini, hummus, halva, zaatar, dukkah, mustard, sunflower butter',
    examples: ['sesame', 'chia', 'sunflower seeds'],
  },
  {
    label: 'stone fruit',
    aliases: 'stone fruit',
    members: 'peach, nectarine, apricot, plum, cherry',
    examples: ['peaches', 'plums', 'cherries'],
  },
]
