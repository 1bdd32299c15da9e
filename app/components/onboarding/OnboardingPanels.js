import { AppText } from '../core/AppText.js'
import { Footnote } from '../core/Footnote.js'
import { SectionLabel } from '../core/SectionLabel.js'
import { AllergyField } from '../preferences/AllergyField.js'
import { DietPicker } from '../preferences/DietPicker.js'
import { SassPicker } from '../preferences/SassPicker.js'
import { SkillPicker } from '../preferences/SkillPicker.js'

function WelcomeContent() {
  return (
    <>
      <AppText isMuted>
        Pick a mood, swipe through ideas, and cook one step at a time. No account. Your cookbook stays on this phone.
      </AppText>
      <Footnote icon='lock-outline'>
        Asking for recipes sends an AI model your mood, note, food settings, the titles you swiped and, if you choose,
        your pantry. No name or ID goes with them.
      </Footnote>
    </>
  )
}

function RestrictionsContent({ preferences, onChange }) {
  return (
    <>
      <DietPicker diets={preferences.diets} onChange={diets => onChange({ diets })} />
      <SectionLabel>Allergies</SectionLabel>
      <AllergyField initialText={preferences.allergies} onChange={allergies => onChange({ allergies })} />
    </>
  )
}

function StyleContent({ preferences, onChange }) {
  return (
    <>
      <SectionLabel>Your skill</SectionLabel>
      <SkillPicker skill={preferences.skill} onChange={skill => onChange({ skill })} />
      <SectionLabel>My sass</SectionLabel>
      <SassPicker sass={preferences.sass} onChange={sass => onChange({ sass })} />
    </>
  )
}

export const ONBOARDING_PANELS = [
  {
    title: 'Tell me how you feel.\nI’ll handle dinner.',
    illustration: 'stew',
    sideIllustrations: ['angry', 'sad', 'elated'],
    buttonLabel: 'Go on, then',
    Content: WelcomeContent,
  },
  {
    title: 'What’s off the menu?',
    illustration: 'salad',
    sideIllustrations: ['peanuts', 'shrimp', 'milk'],
    buttonLabel: 'Next',
    Content: RestrictionsContent,
  },
  {
    title: 'How do we cook?',
    illustration: 'smirking',
    sideIllustrations: ['fried-egg', 'chili', 'salt'],
    buttonLabel: 'Let’s eat',
    Content: StyleContent,
  },
]
