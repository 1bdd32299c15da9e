const createWordSet = words => new Set(words.split(/\s+/))

export const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ')

/** Words that can stand between a quantity and its unit: "2 heaped tbsp", "1 small bunch". */
export const UNIT_MODIFIERS = createWordSet(
  `big extra-large fat full generous good heaped heaping hefty huge large level lg little md med medium miniature
   packed plump rounded scant sm small thick thin tiny very`,
)

/**
 * Participles for work that the cook does. Those that distinguish a product in a shop (ground, dried, smoked, roasted)
 * are part of the name and are not listed.
 */
export const PREPARATIONS = createWordSet(
  `beaten blanched boiled boned broken bruised butterflied chilled chopped cleaned cooked cooled cored cracked crumbled
   crushed cubed defrosted deseeded deveined diced dissolved divided drained fresh-ground fresh-squeezed grated halved
   hard-boiled hard-cooked hulled juiced julienned mashed melted minced packed peeled picked pitted pounded pureed
   puréed quartered rinsed scrubbed seeded separated shaved shelled shredded shucked sieved sifted skinned sliced
   slivered smashed snipped soaked softened squeezed steamed stemmed strained thawed toasted torn trimmed warmed
   washed well-drained whisked zested`,
)

export const ADVERBS = createWordSet(
  'coarsely finely firmly freshly gently lightly loosely roughly slightly thickly thinly tightly very well',
)

/** Adjectives that a comma may separate from the rest of a name: "boneless, skinless chicken thighs". */
export const ADJECTIVES = createWordSet(
  `bone-in boneless canned coarse cold creamy crisp crusty dark day-old dried dry fat-free fine firm flaky free-range
   fresh frozen full-fat good good-quality ground high-quality hot jumbo large lean lg light low-fat low-sodium md
   medium mild natural neutral organic plain raw ripe roasted salted seedless skin-on skinless sm small smoked smooth
   soft stale strong sweet tart thick thin tinned unbleached uncooked unpeeled unsalted unsweetened warm whole`,
)

/** Products whose name starts with a word from PREPARATIONS. */
export const PREPARED_PRODUCTS = [
  /^minced (beef|chicken|lamb|meat|pork|steak|turkey|veal)\b/i,
  /^crushed (chill?ies|ice|pineapple|(hot )?red pepper|tomatoes)\b/i,
  /^toasted sesame (seed )?oil\b/i,
  /^shredded (coconut|suet|wheat)\b/i,
  /^sliced (\w+ )?bread\b/i,
  /^cracked wheat\b/i,
]

/** Foods whose name starts with a number or a unit. */
export const NAMES_WITH_AMOUNT_WORDS = [
  /^(5|7|five|seven) spice\b/i,
  /^7 up\b/i,
  /^1000 island\b/i,
  /^half (and|&|n) half\b/i,
  /^(rib|strip|cube|fillet|pot) (eyes?|steaks?|roasts?|chops?|loins?|stickers?)\b/i,
  /^(pound cake|bottle gourd|leaf lettuce|cup noodle)/i,
]

/** Names that end in their unit. The first group is the food, and the second is the unit. */
export const NAMES_WITH_TRAILING_UNIT = [
  /^(.*\bgarlic) (cloves?|heads?|bulbs?)$/i,
  /^(.*\bcelery) (stalks?|ribs?|sticks?)$/i,
  /^(.*\b(?:bacon|pancetta|prosciutto|ham|bread)) (slices?|rashers?|strips?)$/i,
  /^(.+) (sprigs?)$/i,
]
