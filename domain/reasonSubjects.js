import { getIngredientKey } from './ingredientCatalog.js'

/** Plural and mass nouns that complete "You keep saying yes to …". Flour and butter affect the score but go unnamed. */
const SUBJECTS_BY_KIND = {
  dish: `noodles, pasta, spaghetti, ramen, gnocchi, lasagna, risotto, curry, dal, soup, stews, salads, burgers, pizza,
    sandwiches, toast, tacos, burritos, quesadillas, enchiladas, wraps, falafel, meatballs, flatbreads, dumplings, sushi,
    skewers, fritters, fries, casseroles, omelets, pancakes, waffles, pies, tarts, cake, cupcakes, muffins, cookies,
    brownies, doughnuts, custard, pudding, ice cream, smoothies`,
  ingredient: `chicken, beef, steak, pork, lamb, turkey, duck, bacon, ham, sausages, chorizo, fish, salmon, tuna, cod,
    shrimp, prawns, crab, mussels, scallops, tofu, tempeh, beans, chickpeas, lentils, rice, quinoa, couscous, oats,
    cheese, cheddar, feta, halloumi, mozzarella, paneer, parmesan, ricotta, potatoes, tomatoes, mushrooms, eggplant,
    zucchini, broccoli, cauliflower, cabbage, spinach, kale, asparagus, pumpkin, squash, beets, leeks, corn, peas,
    cucumbers, avocado, chilies, ginger, basil, mint, lemon, lime, coconut, mango, pineapple, apples, bananas, peaches,
    strawberries, blueberries, raspberries, chocolate, caramel, cinnamon, honey, peanuts, almonds, pistachios, sesame,
    tahini, miso, kimchi, gochujang, harissa, pesto`,
}

let subjectsByWord = null

/** Returns `{ kind, subject }` for the normalized singular `word`, or undefined if it is not worth naming. */
export function findReasonSubject(word) {
  subjectsByWord ??= new Map(
    Object.entries(SUBJECTS_BY_KIND).flatMap(([kind, subjects]) =>
      subjects.split(/,\s+/).map(subject => [getIngredientKey(subject), { kind, subject }]),
    ),
  )
  return subjectsByWord.get(word)
}
