const MUSIC_REMARKS = {
  angry: 'Louder than the extractor fan.',
  sad: 'Something to stir slowly to.',
  stressed: 'Not one of these is a meeting.',
  tired: 'No dancing required.',
  calm: 'Best served at a low simmer.',
  happy: 'The spatula is a microphone now.',
  elated: 'Put the knife down before the chorus.',
  adventurous: 'You won’t know the words. Sing anyway.',
}

export function getMusicRemark(mood, sassLevel) {
  if (!mood) return 'What are you in the mood for?'
  return sassLevel === 'off' ? 'Music to cook to.' : MUSIC_REMARKS[mood]
}
