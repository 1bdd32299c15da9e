export async function openCookbook(app, seed) {
  await app.openSeeded(seed)
  await app.tapControl('Cookbook', 'tab')
}

/** From the Cookbook, opens the editor of the recipe whose tile matches `titlePattern`. */
export async function editRecipe(app, titlePattern) {
  await app.tapControl(titlePattern)
  await app.tapControl('More actions')
  await app.tapControl('Edit')
}

export async function openPasteScreen(app) {
  await app.tapControl('More ways to add')
  await app.tapControl('Paste a recipe')
}
