export const DECK_SIZE = 8
export const MIN_DECK_SIZE = 3
export const MAX_INTENSITY = 5
export const MAX_MOOD_NOTE_LENGTH = 120
export const MAX_ALLERGIES_LENGTH = 500

/** Upper bound for each of `pantryNames`, `avoidTitles` and `likedTitles` in a recipe request. */
export const MAX_REQUEST_LIST_LENGTH = 500
export const MAX_PANTRY_NAME_LENGTH = 80

export const MAX_TITLE_LENGTH = 80
export const MAX_TEASER_LENGTH = 140
export const MAX_STEP_LENGTH = 400
export const MAX_STEP_MINUTES = 600
export const MAX_SERVINGS = 12
export const MAX_DIFFICULTY = 3
export const MAX_RATING = 5

export const MAX_RUNNING_TIMER_COUNT = 5
export const MAX_PHOTO_UPLOAD_BYTES = 10 * 1024 * 1024

export const RECIPE_REQUEST_TIMEOUT_MS = 30_000
export const LOOKUP_TIMEOUT_MS = 10_000
