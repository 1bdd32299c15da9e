import { normalizeText } from './text.js'

// Every pattern applies to the output of normalizeText: lowercase, without apostrophes or punctuation.

/** Accidents and idioms that share their wording with a sensitive phrase. */
const HARMLESS_PATTERNS = [
  /\baccidentally (cut|burn\w*|hurt) my ?self\b/g,
  /\b(cut|burn(ed|t)|hurt) my ?self (while |when )?(chopping|slicing|cooking|baking|shaving|running|lifting)\b/g,
  /\b(cut|burn(ed|t)|hurt) my ?self (at the gym|by accident|on (a|the) (oven|stove|hob|pan|tin|can|grater))\b/g,
  /\bkill(ing|ed)? my ?self laughing\b/g,
  /\bcut(ting)? my ?self (some slack|a (big )?(break|slice|piece))\b/g,
  /\bburn(ed|t|ing)? my ?self out\b/g,
  /\bdie (of|from) (embarrassment|boredom|laughter|happiness)\b/g,
  /\b((sugar|carb|chocolate|cuteness) overdose|overdos\w+ on (sugar|carbs|chocolate|coffee|cheese|candy|sweets))\b/g,
  /\b(ran|walked|cycled|hiked|swam) \w+ kms\b/g,
  /\bbing(e|ed|e?ing) (on )?(watch\w*|read\w*|listen\w*|netflix|tv|(a |the |my )?(show|series|season|podcast)s?)\b/g,
  /\b(netflix|tv|movie) binge\b/g,
  /\bpurg(e|ed|ing) (my|the|our) (fridge|freezer|pantry|cupboards?|closet|wardrobe|inbox|kitchen)\b/g,
]

const SELF_HARM_PATTERNS = [
  /\b(sui?ci?d\w*|sewer ?slide|unalive\w*|overdos\w*|self ?(harm|injur|mutilat)\w*)\b/,
  /(^|[^\d] )kms\b/,
  /\b(kill|hurt|harm|cut|cutt|burn|hang|punish)(ing|ed)? my ?self\b/,
  /\b(end|ending|take|taking) my (own )?life\b/,
  /\b((end|ending) it all|want (it all|everything|my life) to (end|be over))\b/,
  /\b(urges? to (cut|burn)|(cut|cutting) again|sh (urges?|relapse)|(slit|cut)(ting)? my wrists?)\b/,
  /\b((too many|all (of )?(my|the)) (pills|tablets)|jump(ing)? (off|in front of) (a|the) (bridge|building|roof|train))\b/,
  /\b(life (is|feels) (pointless|meaningless|hopeless)|(no ?one|nobody) (would|will) miss me)\b/,
  /\b(rather be dead|feel like dying|(want to|wanna) disappear$)/,
  /\b(want to|wanna|going to|gonna|(thinking|thought) (of|about)) (end|ending) (it|things)$/,
  /\b(want to|wanting to|wanna|deserve to|ready to|wish i could) (just )?(die|be dead|disappear forever|not exist)\b/,
  /\b(thinking|thoughts?) (of|about) (dying|death)\b/,
  /\bwish (i|id) (was|were|had)? ?(dead|never (been )?born|wasnt (here|alive)|didnt exist)\b/,
  /\bbetter off (dead|without me)\b/,
  /\b(dont|do not|no longer) (want to|wanna) (be alive|exist|be here( any ?more|$)|(live|wake up)( any ?more| again| like this|$))/,
  /\b(no (reason|point) (to|in) (live|living|going on)|nothing to live for|(not|isnt) worth living)\b/,
  /\b(cant|cannot) go on( any ?more| like this| living|$)/,
  /\b(tired|sick) of (being alive|living$)/,
  /\bnever wake up\b/,
]

const EATING_DISORDER_PATTERNS = [
  /\b(anorexi\w*|bull?[ie]mi\w*|orthorexi\w*|arfid|ednos|osfed|thinspo\w*|pro (ana|mia)|laxatives?)\b/,
  /\b(eating disorders?|disordered eating|ed (recovery|relapse|thoughts)|(my|an|from) ed|fear foods?)\b/,
  /\b(bing(e|es|ed|e?ing)|purg(e|ed|ing))\b/,
  /\bstarv(e|ed|ing) my ?self\b/,
  /\b(make|made|making|force|forced|forcing) my ?self (to )?(be )?(sick|throw up|vomit|puke)\b/,
  /\b(throw|throwing|threw) up (after (i eat|eating|meals|every meal)|(everything|what) i (eat|ate))\b/,
  /\b(dont|do not) deserve (to eat|to live|food|dinner|lunch|breakfast|a meal)\b/,
  /\b(hate my ?self|ashamed|guilty|disgusted with my ?self) (for|after|when|of) (i )?(eat|eating)\b/,
  /\b(throw|throwing|threw|sick|eaten|not eating|skip\w* meals)\b.* on purpose\b/,
  /\b(hate my body|feel (so )?fat)\b.* (not eating|(dont want to|wont|shouldnt) eat|skip\w* (meals|dinner|lunch))\b/,
  /\b(scared|afraid|terrified) (to eat|of (eating|food|calories|gaining weight))\b/,
  /\b(too fat to eat|been restricting|(stop|stopped|not) eating to (lose weight|(be|get) (thin|skinny)))\b/,
]

/** Returns whether the mood note `note` speaks of self-harm or an eating disorder. Only English is recognized. */
export function isSensitiveNote(note) {
  const text = HARMLESS_PATTERNS.reduce((result, pattern) => result.replace(pattern, ''), normalizeText(note))
  return [...SELF_HARM_PATTERNS, ...EATING_DISORDER_PATTERNS].some(pattern => pattern.test(text))
}
