/** What each sass level sounds like, shown where the user chooses one. */
export const SASS_SAMPLES = {
  off: '“Take your time. The next step is ready when you are.”',
  mild: '“No rush. The onions have nowhere to be.”',
  spicy: '“I’ve seen glaciers chop faster.”',
}

/** The chef does not roast someone who is sad. */
export function softenSassLevel(sassLevel, mood) {
  return mood === 'sad' && sassLevel === 'spicy' ? 'mild' : sassLevel
}
