export const STAPLES = {
  produce: [
    { illustration: 'onion', names: 'onion' },
    { illustration: 'garlic', names: 'garlic = garlic clove' },
    { illustration: 'tomato', names: 'tomato' },
    { illustration: 'lemon', names: 'lemon' },
    { illustration: 'herb', names: 'coriander = cilantro, basil, parsley' },
    { illustration: 'kiwi', names: 'kiwi' },
    { names: 'lime' },
  ],
  'meat-fish': [
    { contains: ['meat'], names: 'beef, pork, lamb, chicken, bacon' },
    { contains: ['fish'], illustration: 'fish', names: 'fish, salmon, cod, tuna' },
    { contains: ['crustacean'], illustration: 'shrimp', names: 'prawn = shrimp' },
  ],
  'dairy-eggs': [
    { contains: ['dairy'], illustration: 'milk', names: 'milk, cream' },
    { contains: ['dairy'], illustration: 'butter', names: 'butter' },
    { contains: ['dairy'], illustration: 'cheese', names: 'cheese, cheddar, parmesan' },
    { contains: ['egg'], illustration: 'egg', names: 'egg' },
    { names: 'oat milk' },
  ],
  bakery: [{ contains: ['wheat'], illustration: 'bread', names: 'bread' }],
  'dry-goods': [{ contains: ['wheat'], illustration: 'pasta', names: 'pasta, spaghetti' }],
  baking: [{ contains: ['wheat'], illustration: 'grain', names: 'flour' }],
  snacks: [{ contains: ['peanut'], illustration: 'peanuts', names: 'peanut, peanut butter' }],
}
