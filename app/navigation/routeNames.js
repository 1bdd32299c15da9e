export const ROUTES = {
  onboarding: 'Onboarding',
  /** Params: `{ screen }`, a value of `TABS`. */
  mainTabs: 'MainTabs',
  swipeDeck: 'SwipeDeck',
  /** Params: `{ recipeId }`. */
  recipeDetail: 'RecipeDetail',
  likedRecipes: 'LikedRecipes',
  /** Params: `{ mood }`. */
  pickForMe: 'PickForMe',
  /** Params: `{ recipeId }` to edit, `{ isPasted }` to review pasted text, or none for a new recipe. */
  recipeEditor: 'RecipeEditor',
  pasteRecipe: 'PasteRecipe',
  importRecipes: 'ImportRecipes',
  /** Params: `{ recipeId }`, and optionally `screen`, a value of `COOKING_TABS`. */
  cooking: 'Cooking',
  /** Params: `{ cookLogId }`. */
  cookingFinished: 'CookingFinished',
  /** Params: `{ cookLogId }`. */
  journalEntry: 'JournalEntry',
  /** Params: `{ mode }`, 'photo' or 'barcode'. */
  pantryScan: 'PantryScan',
  settings: 'Settings',
  backup: 'Backup',
  privacy: 'Privacy',
  credits: 'Credits',
}

export const TABS = {
  mood: 'Mood',
  cookbook: 'Cookbook',
  pantry: 'Pantry',
  shopping: 'Shopping',
  journal: 'Journal',
}
