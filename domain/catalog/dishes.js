/** Prepared dishes that a recipe may suggest as a side without listing their ingredients. */
export const DISHES = {
  produce: [
    { contains: ['wheat'], names: 'tabbouleh = tabouli = tabouleh, fattoush, panzanella' },
    {
      contains: ['dairy'],
      names: 'greek salad, caprese, dauphinoise, gratin, scalloped potato, colcannon, creamed spinach, elote',
    },
    { contains: ['tree-nut', 'celery', 'egg'], names: 'waldorf' },
    { contains: ['fish', 'crustacean'], names: 'ceviche, poke bowl' },
    { contains: ['fish', 'egg'], names: 'nicoise salad = salade nicoise' },
  ],
  frozen: [
    { contains: ['wheat'], names: 'onion ring, piroshki' },
    { contains: ['wheat', 'dairy'], names: 'burrito, enchilada, cheese straw' },
    { contains: ['wheat', 'dairy', 'egg', 'lamb', 'beef'], names: 'moussaka, pastitsio' },
    { contains: ['dairy'], names: 'risotto' },
    { contains: ['egg'], names: 'shakshuka, huevo' },
    { contains: ['egg', 'dairy'], names: 'eton mess' },
    { contains: ['fish', 'egg', 'dairy'], names: 'kedgeree' },
    { contains: ['crustacean', 'mollusc'], names: 'paella = paella mix' },
    { contains: ['crustacean', 'fish'], names: 'laksa, tom yum' },
    { contains: ['crustacean', 'pork', 'celery', 'wheat'], names: 'gumbo, jambalaya' },
    { contains: ['peanut'], names: 'pad thai' },
    { contains: ['tree-nut'], names: 'amandine = almondine, fesenjan' },
  ],
}
