/** Prepared dishes that a recipe may suggest as a side without listing their ingredients. */
export const DISHES = {
  produce: [
    { contains: ['wheat'], names: 'tabbouleh = tabouli = tabouleh, fattoush, panzanella' },
    { contains: ['dairy'], names: 'greek salad, caprese, dauphinoise, gratin, colcannon, elote' },
    { contains: ['tree-nut', 'celery', 'egg'], names: 'waldorf' },
    { contains: ['fish', 'egg'], names: 'nicoise salad = salade nicoise' },
  ],
  frozen: [
    { contains: ['wheat'], names: 'onion ring' },
    { contains: ['dairy'], names: 'risotto' },
    { contains: ['egg'], names: 'shakshuka' },
    { contains: ['fish', 'egg', 'dairy'], names: 'kedgeree' },
    { contains: ['crustacean', 'mollusc'], names: 'paella mix' },
    { contains: ['peanut'], names: 'pad thai' },
    { contains: ['tree-nut'], names: 'amandine = almondine, fesenjan' },
  ],
}
