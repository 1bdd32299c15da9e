import { isSensitiveNote } from '../../domain/sensitiveNote.js'

describe('isSensitiveNote', () => {
  test.each([
    'I want to kill myself',
    'feeling SUICIDAL',
    'thinking about self-harm again',
    'I cut myself last night',
    'I don’t want to be here anymore',
    'everyone is better off without me',
    'i just wanna die',
    'i dont want to be here',
    'been cutting again',
    'no one would miss me',
    'want it all to end',
    'suicdal',
    'recovering from ED',
    'threw up my dinner on purpose',
    'feel guilty for eating',
    'recovering from an eating disorder',
    'my anorexia is loud today',
    'I binged and purged',
    'been starving myself',
    'I made myself sick after lunch',
    "I don't deserve to eat",
  ])('detects %j', note => {
    expect(isSensitiveNote(note)).toBe(true)
  })

  test.each([
    'This deadline is killing me',
    "I'm starving",
    'dying for a burger',
    'I could murder a curry',
    'binge-watching TV all night',
    'cut myself chopping onions',
    'ran 10 kms',
    'ran five kms',
    'cut myself some slack',
    'burning myself out at work',
    'sugar overdose',
    'want to die of embarrassment',
    'purged the fridge',
    "I don't want to live on toast",
    '',
  ])('ignores %j', note => {
    expect(isSensitiveNote(note)).toBe(false)
  })
})
