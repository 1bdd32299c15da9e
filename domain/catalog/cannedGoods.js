export const CANNED_GOODS = {
  canned: [
    {
      illustration: 'tomato',
      kind: 'tomato',
      names: `chopped tomato = diced tomato = crushed tomato = canned tomato, stewed tomato, peeled tomato,
        peeled plum tomato, fire roasted tomato, san marzano = san marzano tomato, rotel,
        tomato paste = tomato puree = tomato concentrate, passata, tomato sauce`,
    },
    {
      illustration: 'jar',
      names: 'marinara = marinara sauce, pasta sauce = spaghetti sauce, pizza sauce, enchilada sauce',
    },
    { illustration: 'coconut', names: 'coconut milk, coconut cream, cream of coconut, creamed coconut' },
    { illustration: 'corn', names: 'creamed corn = cream style corn, kernel corn' },
    {
      names: `artichoke heart, heart of palm = palm heart, bamboo shoot, water chestnut, pumpkin puree, puree,
        roasted red pepper, roasted pepper, piquillo = piquillo pepper, pimento = pimiento, vine leaf = grape leaf`,
    },
    { illustration: 'chili', kind: 'chili', names: 'chipotle = chipotle pepper = chipotle chili, adobo sauce' },
    { contains: ['tree-nut'], illustration: 'chestnut', names: 'chestnut puree' },
    {
      contains: ['celery'],
      kind: 'stock',
      names: `vegetable stock = vegetable broth = veg stock = veggie stock = veggie broth,
        vegetable stock cube = vegetable bouillon = vegetable bouillon cube, mushroom stock = mushroom broth`,
    },
    {
      contains: ['poultry', 'celery'],
      kind: 'stock',
      names:
        'chicken stock = chicken broth, chicken stock cube = chicken bouillon = chicken bouillon cube, chicken base',
    },
    {
      contains: ['beef', 'celery'],
      kind: 'stock',
      names: 'beef stock = beef broth, beef base, demi glace = demiglace, bovril, oxo',
    },
    { contains: ['fish', 'celery'], kind: 'stock', names: 'fish stock = fish broth = fumet' },
    {
      contains: ['meat', 'celery'],
      kind: 'stock',
      names: 'stock = broth, stock cube = bouillon = bouillon cube, bouillon powder, bouillon granule, consomme, jus',
    },
    { contains: ['meat', 'wheat'], names: 'gravy, gravy granule = gravy mix, bisto' },
    { names: 'soup, gazpacho, ratatouille' },
    { contains: ['wheat', 'celery'], names: 'minestrone' },
    {
      contains: ['dairy', 'wheat'],
      names: `cream of mushroom, cream of tomato, cream of potato, cream of onion, cream of asparagus, cream of broccoli,
        mushroom soup, tomato soup, cheese soup, cream soup, condensed soup`,
    },
    { contains: ['dairy', 'wheat', 'poultry'], names: 'cream of chicken' },
    { contains: ['dairy', 'wheat', 'celery'], names: 'cream of celery, chowder' },
    { contains: ['dairy', 'crustacean'], names: 'bisque' },
    { contains: ['beef', 'wheat'], names: 'french onion soup' },
    { contains: ['wheat', 'soy'], names: 'soup mix = onion soup mix' },
    { contains: ['fish', 'crustacean', 'mollusc'], names: 'bouillabaisse, cioppino' },
  ],
}
