/** The text of each mood. `lines` is keyed by sass level, and `loadingLine` is shown only with sass on. */
export const MOOD_MESSAGES = {
  angry: {
    label: 'Angry',
    lines: {
      off: 'Food to smash, pound and char.',
      mild: 'Let’s take it out on a potato.',
      spicy: 'Put the phone down. Pick up a mallet.',
    },
    intensityLabels: ['Miffed', 'Irritated', 'Cross', 'Fuming', 'Volcanic'],
    deckTitle: 'Something to smash',
    loadingTitle: 'Finding things you may hit',
    loadingLine: 'Hiding the good plates…',
  },
  sad: {
    label: 'Sad',
    lines: {
      off: 'Something warm and soft.',
      mild: 'Come here. I’ll put the oven on.',
      spicy: 'We’ll tell everyone it was the onions.',
    },
    intensityLabels: ['A bit flat', 'Wistful', 'Blue', 'Teary', 'Under a blanket'],
    deckTitle: 'Something warm',
    loadingTitle: 'Finding an edible hug',
    loadingLine: 'Warming the big bowl…',
  },
  stressed: {
    label: 'Stressed',
    lines: {
      off: 'One pan, and hard to get wrong.',
      mild: 'One pan. No decisions. Breathe.',
      spicy: 'Unclench. It’s dinner, not an audit.',
    },
    intensityLabels: ['Busy', 'Tense', 'Stretched thin', 'Frazzled', 'Boiling over'],
    deckTitle: 'Something simple',
    loadingTitle: 'Making the decisions for you',
    loadingLine: 'Putting the other pans away…',
  },
  tired: {
    label: 'Tired',
    lines: {
      off: 'Quick, with little to wash up.',
      mild: 'Can you stay upright for ten minutes?',
      spicy: 'Cereal over the sink is not a plan.',
    },
    intensityLabels: ['Yawning', 'Drooping', 'On fumes', 'Wiped out', 'Horizontal'],
    deckTitle: 'Something quick',
    loadingTitle: 'Finding the shortest way to bed',
    loadingLine: 'Counting the washing up…',
  },
  calm: {
    label: 'Calm',
    lines: {
      off: 'Slow, gentle cooking.',
      mild: 'Lovely. Let’s stir something slowly.',
      spicy: 'Inner peace? Let’s see it survive pastry.',
    },
    intensityLabels: ['Settled', 'Easygoing', 'Mellow', 'Serene', 'Floating'],
    deckTitle: 'Something slow',
    loadingTitle: 'Finding something to stir',
    loadingLine: 'Watching a pot, on purpose…',
  },
  happy: {
    label: 'Happy',
    lines: {
      off: 'Bright, fresh and made for sharing.',
      mild: 'Look at you. Shall we feed someone?',
      spicy: 'Suspiciously cheerful. Go zest something.',
    },
    intensityLabels: ['Content', 'Cheery', 'Sunny', 'Beaming', 'Kitchen dancing'],
    deckTitle: 'Something bright',
    loadingTitle: 'Finding food that smiles back',
    loadingLine: 'Setting an extra place…',
  },
  elated: {
    label: 'Elated',
    lines: {
      off: 'A day for something ambitious.',
      mild: 'Today we use every bowl you own.',
      spicy: 'Big talk. Let’s see the soufflé.',
    },
    intensityLabels: ['Pleased', 'Buzzing', 'Thrilled', 'Over the moon', 'Unstoppable'],
    deckTitle: 'Something grand',
    loadingTitle: 'Finding your showpiece',
    loadingLine: 'Dusting off the good plates…',
  },
  adventurous: {
    label: 'Adventurous',
    lines: {
      off: 'A cuisine or technique to try.',
      mild: 'Let’s open that jar you bought in May.',
      spicy: 'Bold words from a pasta-again household.',
    },
    intensityLabels: ['Curious', 'Game', 'Daring', 'Fearless', 'Off the map'],
    deckTitle: 'Something new',
    loadingTitle: 'Finding the road less cooked',
    loadingLine: 'Reaching behind the paprika…',
  },
}
