export const COOKING_TABS = { ingredients: 'Ingredients', steps: 'Steps' }

/** Returns the tab on which a CookingSession opens. */
export function getInitialCookingTab(session) {
  return session.stepId === null ? COOKING_TABS.ingredients : COOKING_TABS.steps
}
