export const SPICES = {
  spices: [
    {
      illustration: 'salt',
      kind: 'salt',
      names:
        'salt = sea salt = kosher salt = table salt, salt flake = sea salt flake, fleur de sel, maldon, kala namak',
    },
    { names: 'black pepper = pepper = peppercorn = black peppercorn, white pepper, lemon pepper' },
    {
      illustration: 'chili',
      kind: 'chili',
      names: `chili flake = red pepper flake = crushed red pepper = crushed red pepper flake = red chili flake = pepper flake,
        crushed chili, chili powder, cayenne = cayenne pepper = ground red pepper, gochugaru, aleppo pepper = pul biber,
        urfa, espelette, ancho = ancho chili, guajillo = guajillo chili, pasilla = pasilla chili,
        chili de arbol = arbol chili, kashmiri chili, peperoncino`,
    },
    {
      illustration: 'herb',
      kind: 'herb',
      names: `oregano, marjoram, bay leaf = bay, mixed herb, italian seasoning = italian herb, herb de provence,
        bouquet garni, dill weed, summer savory, kasuri methi`,
    },
    {
      names: `spice, seasoning, rub, powder, granule, seed, spice mix = spice blend, seasoning mix, paprika, pimenton,
        smoked paprika, cumin = jeera, cumin seed, coriander seed, turmeric = haldi, cinnamon, cassia, nutmeg, mace, clove,
        allspice = allspice berry, cardamom, star anise, anise = aniseed, fennel seed, caraway, fenugreek, saffron, sumac,
        nigella = kalonji, ajwain, asafoetida = asafetida = hing, amchur = amchoor, juniper = juniper berry, lavender,
        sichuan pepper = sichuan peppercorn = szechuan pepper = szechuan peppercorn, sansho, annatto = achiote,
        grain of paradise, licorice root, rose petal, hibiscus, mahlab, mastic, poppy seed = poppyseed,
        garlic powder = granulated garlic = garlic granule, onion powder, onion flake, msg = monosodium glutamate,
        garam masala, masala, chaat masala, tandoori, five spice = five spice powder = 5 spice = 5 spice powder,
        mixed spice, pie spice = pumpkin pie spice, gingerbread spice, ras el hanout, baharat, berbere, advieh, tajin,
        sazon, adobo, cajun seasoning, jerk seasoning, taco seasoning, poultry seasoning, steak seasoning, steak rub,
        liquid smoke`,
    },
    {
      contains: ['mustard'],
      names:
        'mustard seed, mustard powder = dry mustard = ground mustard, curry powder, panch phoron, pickling spice, vadouvan',
    },
    { contains: ['celery'], names: 'celery salt, celery seed' },
    { contains: ['celery', 'mustard'], names: 'old bay, seafood seasoning, crab boil' },
    {
      contains: ['sesame'],
      names: `sesame = sesame seed = benne, zaatar = za atar = zatar, gomasio = gomashio, shichimi = togarashi,
        everything bagel seasoning = bagel seasoning`,
    },
    { contains: ['sesame', 'fish'], names: 'furikake' },
    { contains: ['sesame', 'tree-nut'], names: 'dukkah = dukka' },
    { contains: ['peanut'], names: 'suya' },
  ],
}
