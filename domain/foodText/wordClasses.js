import { createWordSet } from './tokens.js'

export const CONJUNCTIONS = createWordSet('and or plus then but')

export const PREPOSITIONS = createWordSet('with without in into on onto over for from to such like as if preferably')

/** Words that describe size, quality or preparation, and leave the food the same. */
export const DESCRIPTORS = createWordSet(`
  a an the of some few large medium small big jumbo extra baby mini thin thick fresh freshly ripe raw organic good best
  quality free range virgin pure fine finely coarse coarsely roughly thinly lightly flaky chopped diced sliced minced
  grated shredded crushed cracked crumbled cubed halved quartered torn peeled pitted trimmed rinsed drained beaten
  melted softened sifted packed squeezed toasted cooked uncooked cold warm chilled boiling lukewarm room temperature
  boneless skinless seedless lean salted unsalted unsweetened unwaxed unbleached whole full low reduced fat sodium
  leftover mature sharp aged
`)

/** Returns whether `word` has the form of "boiled" or "scrambled". */
export const isParticiple = word => word.length > 4 && word.endsWith('ed')

/** Words for a portion or part of a food, which do not identify it. */
export const PORTION_WORDS = createWordSet(`
  leaf sprig stalk stick stem head bulb floret spear wedge slice piece chunk strip cube half bunch handful pinch knob
  fillet block ball sheet
`)

/** Cuts and organs. Each is meat only when it is not a part of another food, as in "celery rib" or "tuna steak". */
export const CUT_WORDS = createWordSet(`
  meat mince steak burger patty chop cutlet escalope rib breast thigh drumstick wing leg shank shin shoulder neck cheek
  belly loin tenderloin rump hock knuckle heart liver kidney tongue carcass carpaccio kebab
`)
