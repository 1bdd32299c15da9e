import { getMoodColor } from '../../style/theme.js'

// `colorMoods` name the moods whose colors go well beside that of the key.
const APPEARANCES = {
  angry: { illustrations: ['guitar', 'drum', 'fire'], colorMoods: ['angry', 'stressed', 'elated'] },
  sad: { illustrations: ['piano', 'guitar', 'sparkles'], colorMoods: ['sad', 'tired', 'calm'] },
  stressed: { illustrations: ['tea', 'piano', 'headphones'], colorMoods: ['stressed', 'calm', 'tired'] },
  tired: { illustrations: ['saxophone', 'headphones', 'coffee'], colorMoods: ['tired', 'sad', 'stressed'] },
  calm: { illustrations: ['guitar', 'saxophone', 'wine'], colorMoods: ['calm', 'sad', 'tired'] },
  happy: { illustrations: ['headphones', 'sparkles', 'guitar'], colorMoods: ['happy', 'stressed', 'adventurous'] },
  elated: { illustrations: ['party', 'fire', 'headphones'], colorMoods: ['elated', 'happy', 'tired'] },
  adventurous: { illustrations: ['magnifier', 'guitar', 'drum'], colorMoods: ['adventurous', 'happy', 'stressed'] },
}

/** Returns the `illustration` and `color` of the playlist at `index`. */
export function getPlaylistAppearance(mood, index) {
  const { illustrations, colorMoods } = APPEARANCES[mood]
  return {
    illustration: illustrations[index % illustrations.length],
    color: getMoodColor(colorMoods[index % colorMoods.length]),
  }
}
