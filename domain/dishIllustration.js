import { splitList } from './foodText/catalogIndex.js'
import { DEFAULT_DISH_ILLUSTRATION } from './illustrations.js'
import { getIngredientKey } from './ingredientCatalog.js'

/** Singular keywords that name the kind of dish, by illustration. */
const DISH_KEYWORDS = {
  stew: `stew, soup, chowder, bisque, broth, casserole, goulash, tagine, gumbo, hotpot, hot pot, con carne, minestrone,
    cassoulet, bourguignon, borscht, gazpacho, pozole, jjigae, coq au vin, bouillabaisse, bean chili, wot`,
  skillet: `skillet, paella, shakshuka, stir fry, traybake, tray bake, jambalaya, hash, gratin, ratatouille, moussaka,
    shepherd pie, cottage pie, fish pie`,
  curry: `curry, masala, korma, vindaloo, jalfrezi, madras, dal, rendang, rogan josh, saag, palak,
    butter chicken`,
  noodles: 'noodle, noodle soup, ramen, pho, udon, soba, laksa, pad thai, chow mein, lo mein, yakisoba, japchae',
  pasta: `pasta, spaghetti, linguine, tagliatelle, fettuccine, pappardelle, penne, rigatoni, fusilli, orzo, bucatini,
    orecchiette, ziti, macaroni, mac, lasagne, gnocchi, ravioli, tortellini, cannelloni, carbonara, bolognese,
    cacio e pepe`,
  rice: 'fried rice, risotto, biryani, pilaf, pilau, nasi goreng, jollof, kedgeree, tahdig',
  bowl: 'porridge, oatmeal, overnight oat, granola, muesli, congee, bibimbap, poke, smoothie bowl, chia pudding',
  salad: 'salad, slaw, coleslaw, tabbouleh, panzanella, fattoush, caprese',
  burger: 'burger, hamburger, cheeseburger, slider, sloppy joe',
  pizza: 'pizza, calzone, margherita',
  sandwich: 'sandwich, toastie, grilled cheese, panini, banh mi, blt, croque, sando, tuna melt',
  taco: 'taco, tostada, fajita, quesadilla',
  burrito: 'burrito, wrap, enchilada, chimichanga',
  pita: 'pita, gyro, shawarma, doner',
  falafel: 'falafel, meatball, arancini, croquette',
  flatbread: 'flatbread, naan, roti, paratha, focaccia, arepa, dosa, chapati',
  dumpling: 'dumpling, gyoza, potsticker, wonton, pierogi, momo, bao, empanada, samosa',
  sushi: 'sushi, sashimi, maki, nigiri',
  skewer: 'skewer, kebab, kabob, satay, yakitori, souvlaki, kofta',
  fondue: 'fondue, raclette',
  fries: 'fries, poutine',
  steak: 'beef wellington',
  fish: 'fish cake, fishcake, fish and chip, ceviche',
  bread: 'bread, toast, sourdough, bruschetta, brioche, cornbread',
  croissant: 'croissant, pain au chocolat',
  pancakes: 'pancake, crepe, hotcake, blini, dutch baby, okonomiyaki, banh xeo',
  waffle: 'waffle',
  pie: 'pie, tart, tarte, quiche, galette, crumble, cobbler, strudel',
  cake: 'cake, cheesecake, shortcake, gateau, torte, tiramisu, pavlova, sponge',
  cupcake: 'cupcake, muffin, mug cake',
  cookie: 'cookie, biscuit, shortbread, biscotti, macaron, snickerdoodle',
  doughnut: 'doughnut, beignet',
  custard: 'custard, flan, pudding, panna cotta, creme brulee, creme caramel',
  chocolate: 'brownie, fudge, chocolate mousse',
  drink: 'smoothie, cocktail, mocktail, lemonade, milkshake, lassi, margarita, mojito, sangria, spritz',
  shrimp: 'prawn cocktail, shrimp cocktail',
  tamale: 'tamale',
  'fried-egg': 'omelette, frittata, fry up, benedict, huevo',
  'hot-dog': 'hot dog, hotdog',
  'rice-ball': 'rice ball, onigiri',
  'ice-cream': 'ice cream, gelato, sorbet, sundae, affogato, semifreddo, granita',
}

/** Singular keywords that name a meat or fish, by illustration. They apply when no kind of dish is named. */
const PROTEIN_KEYWORDS = {
  steak: 'steak, beef, sirloin, ribeye, brisket, lamb, venison, pork chop',
  chicken: 'chicken, turkey, duck, drumstick',
  ribs: 'rib, pork, shank',
  fish: 'fish, salmon, cod, tuna, trout, haddock, mackerel, bass, halibut, sardine, tuna steak, salmon steak',
  shrimp: 'shrimp, prawn, scampi',
  skillet: 'cauliflower steak, cabbage steak, tofu steak',
}

/** Singular keywords that name any other main ingredient, by illustration. They apply last. */
const INGREDIENT_KEYWORDS = {
  potato: 'potato, mash, spud',
  'sweet-potato': 'sweet potato, yam',
  rice: 'rice',
  bowl: 'bowl, oat',
  'fried-egg': 'egg',
  chocolate: 'chocolate',
  cucumber: 'cucumber',
  eggplant: 'eggplant, aubergine',
  corn: 'corn, sweetcorn, elote, corn rib',
  mushroom: 'mushroom',
  broccoli: 'broccoli',
  avocado: 'avocado, guacamole',
  beans: 'bean',
}

const SIDE_DISH_SUFFIX = / (with|on|over|in) .*/

/** Returns the illustration of the keyword that ends last in `titleKey`. The longest keyword wins a tie. */
function findIllustration(titleKey, keywordsByIllustration) {
  const matches = Object.entries(keywordsByIllustration).flatMap(([illustration, keywordList]) =>
    splitList(keywordList).flatMap(keyword => {
      const start = ` ${titleKey} `.lastIndexOf(` ${keyword} `)
      return start < 0 ? [] : [{ illustration, start, end: start + keyword.length }]
    }),
  )
  return matches.sort((a, b) => b.end - a.end || a.start - b.start)[0]?.illustration
}

/** Returns the DISH_ILLUSTRATIONS name for the recipe `title`. The main dish takes precedence over its sides. */
export function getDishIllustration(title) {
  const titleKey = getIngredientKey(title)
  for (const key of [titleKey.replace(SIDE_DISH_SUFFIX, ''), titleKey]) {
    for (const keywords of [DISH_KEYWORDS, PROTEIN_KEYWORDS, INGREDIENT_KEYWORDS]) {
      const illustration = findIllustration(key, keywords)
      if (illustration) return illustration
    }
  }
  return DEFAULT_DISH_ILLUSTRATION
}
