import { SAMPLE_RECIPES } from '../../../dev/sampleRecipes/index.js'
import { MAX_RECIPE_TEXT_LENGTH } from '../../../domain/recipeText.js'
import { buildDraftFixture, PANCAKE_RECIPE_TEXT } from '../../support/draftFixtures.js'
import { buildLongestRecipe, buildSampleRecipe } from '../../support/recipeFixtures.js'
import { editRecipe, openCookbook, openPasteScreen } from '../support/cookbookActions.js'
import { drawDishPhoto } from '../support/fileActions.js'

const MOOD_ORDER = ['sad', 'adventurous', 'elated', 'calm', 'happy', 'tired', 'angry', 'stressed']
const RATINGS = [5, 4, 0, 5, 0, 4, 5, 0]
const PHOTO_PATH = 'photos/dish.jpg'

/** Returns three recipes of each mood, in an order where neighboring tiles differ in color. */
function buildRecipes(overrides) {
  const titles = [0, 1, 2].flatMap(index =>
    MOOD_ORDER.map(mood => SAMPLE_RECIPES.filter(({ moodTags }) => moodTags[0] === mood)[index].title),
  )
  return titles.map((title, index) => ({
    ...buildSampleRecipe(title, { rating: RATINGS[index] ?? 0, ...overrides }),
    createdAt: new Date(Date.UTC(2026, 0, titles.length - index)).toISOString(),
  }))
}

const openFullCookbook = (app, seed) => openCookbook(app, { recipes: buildRecipes(), ...seed })
const buildDraftSeed = () => ({ recipeDrafts: [buildDraftFixture(undefined, { title: 'Sunday Waffles' })] })

async function openNewRecipe(app, seed) {
  await openCookbook(app, seed)
  await app.tapControl('New recipe')
}

async function editLongestRecipe(app) {
  await openCookbook(app, { recipes: [buildLongestRecipe()] })
  await editRecipe(app, /^Grandmother/)
}

async function enterPastedText(app, text, seed) {
  await openCookbook(app, seed)
  await openPasteScreen(app)
  await app.enterText('Recipe text', text)
}

async function reviewPastedText(app, text, seed) {
  await enterPastedText(app, text, seed)
  await app.tapControl('Review')
}

async function openPicks(app, recipes) {
  await openCookbook(app, { recipes })
  await app.tapControl('Pick for me')
}

async function openLikedRecipes(app, recipes) {
  await openCookbook(app, { recipes })
  await app.tapControl('Liked recipes')
}

const scrollToHeading = (app, name) => app.getControl(name, 'heading').evaluate(heading => heading.scrollIntoView())

export const STATES = {
  'cookbook-grid': app => openFullCookbook(app),
  'cookbook-empty': app => openCookbook(app),
  'cookbook-empty-with-likes': app => openCookbook(app, { recipes: buildRecipes({ status: 'liked' }).slice(0, 3) }),
  'cookbook-no-results': async app => {
    await openFullCookbook(app)
    await app.enterText('Search recipes', 'haggis')
    await app.getControl('No results', 'heading').waitFor()
  },
  'cookbook-diet-filter': async app => {
    await openFullCookbook(app)
    await app.tapControl('Diet')
    await app.tapControl('Vegetarian', 'checkbox')
  },
  'cookbook-add-menu': async app => {
    await openFullCookbook(app)
    await app.tapControl('More ways to add')
  },
  'cookbook-draft': app => openFullCookbook(app, buildDraftSeed()),
  'cookbook-longest-with-photo': async app => {
    const [firstRecipe, ...otherRecipes] = buildRecipes()
    const recipes = [buildLongestRecipe({ rating: 5 }), { ...firstRecipe, photoPath: PHOTO_PATH }, ...otherRecipes]
    await app.openSeeded({ recipes, preferences: { allergies: 'gluten, fish' } })
    await app.page.evaluate(
      ([path, bytes]) => globalThis.previewServices.files.writeDocument(path, new Uint8Array(bytes)),
      [PHOTO_PATH, [...(await drawDishPhoto(app))]],
    )
    await app.tapControl('Cookbook', 'tab')
  },
  'liked-recipes': app => openLikedRecipes(app, buildRecipes({ status: 'liked' })),
  'liked-recipes-empty': app => openLikedRecipes(app, []),
  'editor-new': app => openNewRecipe(app),
  'editor-invalid': async app => {
    await openNewRecipe(app)
    await app.enterText('Ingredient 1 quantity', '0')
    await app.enterText('Ingredient 1 name', 'flour')
    await app.tapControl('Add timer to step 1')
    await app.enterText('Step 1 minutes', '601')
    await app.tapControl('Save')
  },
  'editor-pasted': app => reviewPastedText(app, PANCAKE_RECIPE_TEXT),
  'editor-restored': app => openNewRecipe(app, buildDraftSeed()),
  'editor-longest': editLongestRecipe,
  'editor-longest-steps': async app => {
    await editLongestRecipe(app)
    await scrollToHeading(app, 'Steps')
  },
  'editor-tags': async app => {
    await reviewPastedText(app, PANCAKE_RECIPE_TEXT)
    await app.tapControl('Happy', 'checkbox')
    await app.tapControl('Vegan', 'checkbox')
    await scrollToHeading(app, 'Good when I’m')
  },
  'editor-row-menu': async app => {
    await reviewPastedText(app, PANCAKE_RECIPE_TEXT)
    await app.tapControl('Options for ingredient 2')
  },
  'editor-paste-list': async app => {
    await openNewRecipe(app)
    await app.tapControl('Paste a list')
  },
  'editor-illustrations': async app => {
    await openNewRecipe(app)
    await app.tapControl(/^Change picture/)
  },
  'editor-discard': async app => {
    await openNewRecipe(app, buildDraftSeed())
    await app.tapControl('Close editor')
  },
  'paste-empty': app => enterPastedText(app, ''),
  'paste-too-long': app => reviewPastedText(app, 'Stir well. '.repeat(MAX_RECIPE_TEXT_LENGTH / 10)),
  'paste-replace-draft': app => reviewPastedText(app, PANCAKE_RECIPE_TEXT, buildDraftSeed()),
  'pick-card': async app => {
    await openFullCookbook(app)
    await app.tapControl('Calm', 'checkbox')
    await app.tapControl('Pick for me')
  },
  'pick-longest': app => openPicks(app, [buildLongestRecipe()]),
  'pick-finished': async app => {
    await openPicks(app, buildRecipes().slice(0, 1))
    await app.tapControl('Another')
    await app.getControl('Deal again').waitFor()
  },
  'pick-empty': async app => {
    await openPicks(app, buildRecipes().slice(0, 1))
    await app.page.getByTestId('top-card').tap()
    await app.tapControl('See full recipe')
    await app.tapControl('More actions')
    await app.tapControl('Delete')
    await app.tapControl('Delete recipe')
    await app.getControl('Go back').waitFor()
  },
}
