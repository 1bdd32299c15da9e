import { softenSassLevel } from './sass.js'

const FINISHED_REMARKS = {
  off: 'You can go through them again.',
  mild: 'Shall we pretend the first one is new?',
  spicy: 'You do know how “pick for me” works?',
}

export function getPicksFinishedMessages(mood, sassLevel) {
  return { title: 'That’s everything I can pick.', remark: FINISHED_REMARKS[softenSassLevel(sassLevel, mood)] }
}

/** Says where a result of `findPick` comes from, or that it lacks the tag of the chosen `mood`. */
export function formatPickSource({ recipe, moodTag }, mood) {
  if (mood && moodTag !== mood) return `Not tagged ${mood}, but worth a look`
  return recipe.status === 'saved' ? 'From your cookbook' : 'From your liked recipes'
}
