import { getIngredientKey } from './ingredientCatalog.js'
import { memoizeByRecord } from './memoizeByRecord.js'
import { memoizeByText } from './memoizeByText.js'

/** Plural and mass nouns that complete "You keep saying yes to …". Flour and butter affect the score but go unnamed. */
const SUBJECTS_BY_KIND = {
  dish: `noodles, pasta, spaghetti, ramen, gnocchi, lasagna, risotto, curry, dal, soup, stews, salads, burgers, pizza,
    sandwiches, toast, tacos, burritos, quesadillas, enchiladas, wraps, falafel, meatballs, flatbreads, dumplings, sushi,
    skewers, fritters, fries, casseroles, omelets, pancakes, waffles, pies, tarts, cake, cupcakes, muffins, cookies,
    brownies, doughnuts, custard, pudding, smoothies`,
  ingredient: `chicken, beef, steak, pork, lamb, turkey, duck, bacon, ham, sausages, chorizo, fish, salmon, tuna, cod,
    shrimp, prawns, crab, mussels, scallops, tofu, tempeh, beans, chickpeas, lentils, rice, quinoa, couscous, oats,
    cheese, cheddar, feta, halloumi, mozzarella, paneer, parmesan, ricotta, potatoes, tomatoes, mushrooms, eggplant,
    zucchini, broccoli, cauliflower, cabbage, spinach, kale, asparagus, pumpkin, squash, beets, leeks, corn, peas,
    cucumbers, avocado, chilies, ginger, basil, mint, lemon, lime, coconut, mango, pineapple, apples, bananas, peaches,
    strawberries, blueberries, raspberries, chocolate, caramel, cinnamon, honey, peanuts, almonds, pistachios, sesame,
    tahini, miso, kimchi, gochujang, harissa, pesto`,
}

/** Illustrations that name their dish. Others only resemble it: "burrito" also depicts a summer roll. */
const LITERAL_ILLUSTRATIONS = ['noodles', 'pasta', 'curry', 'salad', 'burger', 'pizza', 'sandwich', 'dumpling', 'cake']

const PART_SUFFIX = / (breast|thigh|wing|leg|fillet|chop|shoulder|belly|tenderloin|mince|floret|leaf|juice|zest)$/

const getSubjectsByWord = memoizeByText(
  kind => new Map(SUBJECTS_BY_KIND[kind].split(/,\s+/).map(subject => [getIngredientKey(subject), subject])),
)

// Only the head noun counts, so that "chicken thighs" is chicken and "chicken stock" is not.
const getHeadNoun = memoizeByText(name => getIngredientKey(name).replace(PART_SUFFIX, '').split(' ').pop())

function findSubjects(kind, words) {
  const subjectsByWord = getSubjectsByWord(kind)
  return words.map(word => subjectsByWord.get(word)).filter(Boolean)
}

/** Returns `{ dish, ingredient }`, the lists of subjects by which a ranking reason can refer to `recipe`. */
export const getReasonSubjects = memoizeByRecord(({ title, illustration, ingredients }) => {
  const dishWords = title.split(' ')
  if (LITERAL_ILLUSTRATIONS.includes(illustration)) dishWords.push(illustration)
  const headNouns = ingredients.map(({ name }) => getHeadNoun(name))
  return {
    dish: findSubjects('dish', dishWords.map(getIngredientKey)),
    ingredient: findSubjects('ingredient', headNouns),
  }
})
