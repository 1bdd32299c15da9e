import { fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { BackendError } from '../../../app/api/BackendError.js'
import { dragTopCard, getTopCard, getTopCardTitle } from '../../support/deckActions.js'
import { createSeededServices } from '../../support/launchAppStore.js'
import { buildRecipeFixture } from '../../support/recipeFixtures.js'
import { buildDeckSeed, buildPantryItemFixture } from '../../support/recordFixtures.js'
import { pressControl, renderApp } from '../../support/renderApp.js'

const RECIPES = [
  buildRecipeFixture({ title: 'Roti', status: 'suggested' }),
  buildRecipeFixture({ title: 'Naan', status: 'suggested', ingredients: [{ name: 'ghee' }] }),
]

async function openDeck({ note = '', ...seed } = {}) {
  const services = await renderApp(createSeededServices({ ...buildDeckSeed(RECIPES, { note }), ...seed }))
  await pressControl('Resume')
  return services
}

describe('requesting', () => {
  test('Cancel aborts the request and returns to Mood Picker', async () => {
    const { backendClient } = await renderApp()
    const requestRecipes = jest.spyOn(backendClient, 'requestRecipes').mockReturnValue(new Promise(() => {}))
    await pressControl('Find food')

    await pressControl('Cancel')

    expect(requestRecipes.mock.lastCall[1].signal.aborted).toBe(true)
    expect(screen.getByText('How are we feeling?')).toBeOnTheScreen()
  })

  test('a failed request can be tried again', async () => {
    const { backendClient } = await renderApp()
    jest.spyOn(backendClient, 'requestRecipes').mockRejectedValueOnce(new BackendError('server'))
    await pressControl('Find food')
    expect(screen.getByText('The chef is sulking. Try again.')).toBeOnTheScreen()

    await pressControl('Try again')

    expect(screen.getByText('Card 1 of 8')).toBeOnTheScreen()
  })
})

describe('cards', () => {
  test.each([
    { translationX: 40, velocityX: 100, expectedTitle: 'Roti' },
    { translationX: 40, velocityX: 1500, expectedTitle: 'Naan' },
    { translationX: 40, velocityX: -1500, expectedTitle: 'Roti' },
    { translationX: -150, velocityX: 0, expectedTitle: 'Naan' },
  ])(
    'a drag of $translationX at velocity $velocityX leaves $expectedTitle on top',
    async ({ expectedTitle, ...drag }) => {
      await openDeck()

      await dragTopCard(drag)

      expect(getTopCardTitle()).toBe(expectedTitle)
    },
  )

  test('Undo brings back the last card', async () => {
    await openDeck()
    await pressControl('Nope')

    await pressControl('Undo')

    expect(getTopCardTitle()).toBe('Roti')
  })

  test('the last swipe of a deck can be undone', async () => {
    await openDeck()
    await pressControl('Like')
    await pressControl('Nope')

    await pressControl('Undo last swipe')

    expect(getTopCardTitle()).toBe('Naan')
  })

  test('the next card is hidden from screen readers', async () => {
    await openDeck()

    expect(screen.queryByText('Naan')).toBeNull()
  })

  test('a new top card is announced', async () => {
    await openDeck()

    await pressControl('Like')

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expect.stringMatching(/^Naan\./))
  })

  test('activating a card with a screen reader shows its ingredients', async () => {
    await openDeck()

    fireEvent(getTopCard().getByRole('button'), 'accessibilityAction', { nativeEvent: { actionName: 'activate' } })

    expect(screen.getByText('200 g')).toBeOnTheScreen()
  })

  test('a card counts the ingredients that the pantry holds', async () => {
    await openDeck({ pantryItems: [buildPantryItemFixture('Salt')] })

    expect(screen.getByText('Have 1 of 2')).toBeOnTheScreen()
  })
})

describe('notices', () => {
  test('the deck says how many recipes were left out and why', async () => {
    await openDeck({ preferences: { allergies: 'dairy' } })

    await pressControl('1 recipe left out: dairy')

    expect(screen.getByText('I spotted ghee (dairy).')).toBeOnTheScreen()
  })

  test('the support card opens findahelpline.com', async () => {
    const { links } = await openDeck({ note: 'I want to hurt myself' })

    await pressControl('Find a helpline', 'link')

    expect(links.openedUrls).toEqual(['https://findahelpline.com'])
  })

  test('dismissing the support card shows the deck', async () => {
    await openDeck({ note: 'I want to hurt myself' })

    await pressControl('Show me the food')

    expect(getTopCardTitle()).toBe('Roti')
  })
})
