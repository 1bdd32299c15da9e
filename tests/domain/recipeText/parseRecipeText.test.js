import * as fc from 'fast-check'
import { MAX_RECIPE_TEXT_LENGTH, parseRecipeText } from '../../../domain/recipeText.js'

const PANCAKES = {
  title: 'Pancakes',
  ingredients: [{ name: 'flour', quantity: 200, unit: 'g' }, { name: 'eggs', quantity: 2 }, { name: 'salt' }],
  steps: [{ text: 'Whisk everything.' }, { text: 'Fry for 2 minutes.', minutes: 2 }],
}
const INGREDIENTS = '200 g flour\n2 eggs\nsalt'
const STEPS = 'Whisk everything.\nFry for 2 minutes.'
const BODY = `Ingredients\n${INGREDIENTS}\nMethod\n${STEPS}`

describe('parseRecipeText layouts', () => {
  test.each([
    ['headings', `Pancakes\n\n${BODY}`],
    ['no headings', `Pancakes\n\n${INGREDIENTS}\n\n${STEPS}`],
    ['no headings or blank lines', `Pancakes\n${INGREDIENTS}\n${STEPS}`],
    ['a blank line after every line', `Pancakes\n${INGREDIENTS}\n${STEPS}`.replaceAll('\n', '\n\n')],
    ['only an ingredients heading', `Pancakes\nYou’ll need:\n${INGREDIENTS}\n${STEPS}`],
    ['only a steps heading', `Pancakes\n${INGREDIENTS}\nDIRECTIONS:\n${STEPS}`],
    ['steps above ingredients', `Pancakes\nSteps\n${STEPS}\nIngredients\n${INGREDIENTS}`],
    ['Markdown', `# Pancakes\n## Ingredients\n* 200 g flour\n* 2 eggs\n* salt\n---\n**Instructions:**\n${STEPS}`],
    ['emoji headings', `Pancakes\n🛒 Ingredients:\n${INGREDIENTS}\nMethod 👇\n${STEPS}`],
    ['two numbered lists', 'Pancakes\n1. 200 g flour\n2. 2 eggs\n3. salt\n1. Whisk everything.\n2. Fry for 2 minutes.'],
    ['unpunctuated step numbers', `Pancakes\n${INGREDIENTS}\n1 Whisk everything.\n2 Fry for 2 minutes.`],
    ['ingredients on the heading line', `Title: Pancakes\nIngredients: 200 g flour, 2 eggs, salt\nMethod: ${STEPS}`],
    ['a byte order mark and CRLF', `\ufeffPancakes\n${BODY}`.replaceAll('\n', '\r\n')],
    ['scale buttons', `Pancakes\nEquipment\nPan\nIngredients 1x2x3x\n▢\n${INGREDIENTS}\nInstructions\n${STEPS}`],
    ['buttons on their own lines', `Pancakes\nIngredients\n1x2x3x\n${INGREDIENTS}\nCook Mode\nMethod\n${STEPS}`],
    ['a yield sentence', `Pancakes\nIngredients\nOriginal recipe (1X) yields 4 servings\n${INGREDIENTS}\n${STEPS}`],
    ['message timestamps', `[12/03, 18:22] Mum: Pancakes\n[12/03, 18:23] Mum: ${INGREDIENTS}\n${STEPS}`],
    ['hashtags', `Pancakes\n${BODY}\n#brunch #easy`],
    ['a link above the title', `https://example.com/pancakes\nPancakes\n${BODY}`],
  ])('reads a recipe with %s', (_layout, text) => {
    expect(parseRecipeText(text)).toMatchObject(PANCAKES)
  })

  test('splits at the blank line when no line reads as a step', () => {
    const { steps } = parseRecipeText('Rührei\n\n2 Eier\nSalz\n\nAlles verrühren\nBraten')
    expect(steps.map(step => step.text)).toEqual(['Alles verrühren', 'Braten'])
  })

  test('starts the steps at a numbered list below unnumbered ingredients', () => {
    expect(parseRecipeText('Omelette\nEggs\nCheese\n1. Beat eggs\n2. 3 minutes in the pan').steps).toHaveLength(2)
  })

  test('keeps a step that starts with a number among the steps', () => {
    const { steps } = parseRecipeText(`Pancakes\n${INGREDIENTS}\n${STEPS}\n5 minutes later, flip.\nServe hot.`)
    expect(steps).toHaveLength(4)
  })

  test.each(['Drizzle of olive oil', 'Salt and black pepper to taste.'])('keeps %j among the ingredients', line => {
    expect(parseRecipeText(`Pancakes\n${INGREDIENTS}\n${line}\n${STEPS}`).ingredients).toHaveLength(4)
  })

  test('reads the qualifier of an ingredients heading as a section title', () => {
    const { ingredients } = parseRecipeText('Pancakes\nIngredients for the batter:\n2 eggs')
    expect(ingredients).toMatchObject([{ name: 'eggs', sectionTitle: 'for the batter' }])
  })
})

describe('parseRecipeText fields', () => {
  test.each(['3 Bean Chili', '15-minute noodles'])('reads %j as the title', title => {
    expect(parseRecipeText(`${title}\n${INGREDIENTS}\n${STEPS}`).title).toBe(title)
  })

  test.each([BODY, `${INGREDIENTS}\n${STEPS}`])('leaves the title of %j empty', text => {
    expect(parseRecipeText(text)).toMatchObject({ ...PANCAKES, title: '' })
  })

  test('keeps a title that is too long in the notes', () => {
    const title = `${'Very '.repeat(20)}Good Pancakes`
    expect(parseRecipeText(`${title}\n${BODY}`).notes).toBe(title)
  })

  test.each(['Serves 6', '6 servings', 'Servings:\n6', 'Makes 6 pancakes', 'Prep time: 5 min | Serves 6'])(
    'reads the servings of %j',
    line => {
      expect(parseRecipeText(`Pancakes\n${line}\n${INGREDIENTS}\n${STEPS}`)).toMatchObject({
        ...PANCAKES,
        baseServings: 6,
      })
    },
  )

  test('reads the servings in an ingredients heading', () => {
    expect(parseRecipeText('Pancakes\nIngredients (serves 6):\n2 eggs').baseServings).toBe(6)
  })

  test('keeps an oversized yield in the notes', () => {
    expect(parseRecipeText(`Pancakes\nServes 30\n${BODY}`)).toMatchObject({ baseServings: 12, notes: 'Serves 30' })
  })

  test('sums the prep and cook times', () => {
    expect(parseRecipeText(`Pancakes\nPrep Time:\n10 mins\nCook: 1 hr\n${BODY}`).totalMinutes).toBe(70)
  })

  test('keeps the description, the notes and the link in the notes', () => {
    const text = `Pancakes\nSo fluffy!\n${INGREDIENTS}\n${STEPS}\nNotes\nFreezes well.\nhttps://example.com/pancakes`
    expect(parseRecipeText(text).notes).toBe('So fluffy!\n\nFreezes well.\nhttps://example.com/pancakes')
  })

  test('chooses the illustration from the title', () => {
    expect(parseRecipeText(`Pancakes\n${BODY}`).illustration).toBe('pancakes')
  })

  test('returns empty fields for blank text', () => {
    expect(parseRecipeText(' \n ')).toMatchObject({ title: '', ingredients: [], steps: [], notes: '' })
  })
})

describe('parseRecipeText robustness', () => {
  test('refuses text longer than MAX_RECIPE_TEXT_LENGTH', () => {
    expect(() => parseRecipeText('a'.repeat(MAX_RECIPE_TEXT_LENGTH + 1))).toThrow(
      expect.objectContaining({ code: 'textTooLong' }),
    )
  })

  test('loses no line, in any order of line forms', () => {
    const contentForms = ['@', '2 @', '- @', '1. @', '@:', '# @', 'Mix the @ well.', 'Note: @', 'Makes 3 @']
    const headingForms = ['', 'Ingredients', 'Method', 'Notes', 'Ingredients: @', 'Method for @:', 'Step 1', 'Serves']
    const property = fc.property(fc.array(fc.constantFrom(...contentForms, ...headingForms)), forms => {
      const text = forms.map((form, index) => form.replace('@', `token${index}x`)).join('\n')
      const result = JSON.stringify(parseRecipeText(text))
      for (const [token] of text.matchAll(/token\d+x/g)) expect(result).toContain(token)
    })
    fc.assert(property, { seed: 7, numRuns: 2000 })
  })

  test('returns a result for any text', () => {
    const fragment = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('\n', '1', '1/0', '- ', '**', '#', ':'))
    const property = fc.property(fc.array(fragment, { size: 'medium' }), fragments => {
      expect(parseRecipeText(fragments.join('')).baseServings).toBeGreaterThan(0)
    })
    fc.assert(property, { seed: 7, numRuns: 500 })
  })

  test.each(['1', '1 ', '(', ', ', 'a\n', 'a:\n', '# ', '*', 'a. ', 'serves ', '1 to '])(
    'parses a text of the maximum length that repeats %j',
    fragment => {
      const text = 'Title\nMix the '.padEnd(MAX_RECIPE_TEXT_LENGTH, fragment)
      expect(parseRecipeText(text).title).toBe('Title')
    },
  )
})
