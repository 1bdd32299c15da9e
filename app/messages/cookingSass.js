/** What the chef says about a slow step, by sass level. */
export const COOKING_SASS_LINES = {
  off: [],
  mild: [
    'No rush. The onions have nowhere to be.',
    'I didn’t know this was a slow-cooker recipe.',
    'Shall I tell the plates to sit back down?',
    'This step has never had so much attention.',
    'Take your time. I’ve started a crossword.',
    'The next step keeps asking about you.',
    'Good news: this also works as breakfast.',
    'We’ll call this “letting the flavours develop”.',
    'The spoon and I have run out of small talk.',
    'Tap the pan twice if you need help.',
    'It’s a good sentence. I’d reread it too.',
    'Ah, resting the dish. And the cook.',
    'You’re reorganising the spice rack, aren’t you?',
    'If anyone asks, it’s artisanal.',
    'The fridge has started humming hold music.',
    'I’ve told the forks it’s traffic.',
    'Lovely step. Thinking of buying here?',
    'The tea towel has dried. On its own.',
    'A watched pot never boils. Same goes for phones.',
    'Not hurrying you. Just standing here. Closely.',
    'I see we’re taking the scenic route.',
    'The basil has put out a new leaf.',
    'Spoiler: there’s food at the end.',
    'Thyme is an ingredient. You needn’t use all of it.',
  ],
  spicy: [
    'I’ve seen glaciers chop faster.',
    'Are we cooking this or ageing it?',
    'Parmesan is made in less time.',
    'These ingredients were in season when we started.',
    'The slow cooker called. It wants tips.',
    'I’ve asked the leftovers not to wait up.',
    'Archaeologists will love this kitchen.',
    'It’s one step. Not a doctorate.',
    'A pizza could have got here. From Naples.',
    'The salt is approaching its use-by date.',
    'Stay on this step any longer and you owe it rent.',
    'Even the smoke alarm has lost interest.',
    'Escargot moves faster. After it’s cooked.',
    'This was a new recipe. Now it’s traditional.',
    'Did you stop to grow the ingredients?',
    'I’d say “chop chop”, but I’d settle for one.',
    'Your pan has updated its CV.',
    'Which generation of your family finishes this?',
    'Still life with saucepan. Very moving. Unlike you.',
    'The recipe gave minutes. You heard business days.',
    'The fruit flies have grandchildren now.',
    'Continental drift is bringing the table to you.',
    'Whisky people would call this rushed. Nobody else.',
    'I’ve reported the next step missing.',
  ],
}

/** Returns the next line of a CookingSession, or `undefined` when the session has used every line of `sassLevel`. */
export function getNextSassLine({ startedAt, sassStepIds }, sassLevel) {
  const lines = COOKING_SASS_LINES[sassLevel]
  if (sassStepIds.length >= lines.length) return undefined
  // `startedAt` makes each session begin at a different line.
  return lines[(Date.parse(startedAt) + sassStepIds.length) % lines.length]
}
