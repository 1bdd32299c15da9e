import { Fragment, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { parseAllergies } from '../../../domain/allergyText.js'
import { MAX_ALLERGIES_LENGTH } from '../../../domain/limits.js'
import { formatList, getListSeparator } from '../../messages/formatting.js'
import { theme } from '../../style/theme.js'
import { AppText } from '../core/AppText.js'
import { Footnote } from '../core/Footnote.js'
import { TextField } from '../core/TextField.js'

function KnownAllergiesNote({ allergies }) {
  return (
    <Footnote icon='shield-check' iconColor={theme.colors.success}>
      Leaving out{' '}
      {allergies.map(({ label, examples }, index) => (
        <Fragment key={label}>
          {getListSeparator(index, allergies.length)}
          <AppText variant='small' isBold>
            {label}
          </AppText>
          {examples.length > 0 && ` (${examples.join(', ')} and more)`}
        </Fragment>
      ))}
      . Still check the labels.
    </Footnote>
  )
}

function UnknownAllergiesNote({ allergies }) {
  return (
    <Footnote icon='help-circle-outline' iconColor={theme.colors.star}>
      I don’t know {formatList(allergies.map(({ label }) => `“${label}”`))}, so I can only match it as typed. Check the
      spelling, and check the labels.
    </Footnote>
  )
}

/** The free-text allergy input, with how the text was understood beneath it. */
export function AllergyField({ initialText, onChange }) {
  const [text, setText] = useState(initialText)
  const allergies = parseAllergies(text)
  const knownAllergies = allergies.filter(allergy => allergy.isKnown)
  const unknownAllergies = allergies.filter(allergy => !allergy.isKnown)

  function changeText(nextText) {
    setText(nextText)
    onChange(nextText)
  }

  return (
    <View style={styles.field}>
      <TextField
        label='Allergies'
        placeholder='Such as peanuts, shellfish'
        autoCapitalize='none'
        returnKeyType='done'
        // A restore can join two texts past the limit, and Android would cut the longer value.
        maxLength={Math.max(MAX_ALLERGIES_LENGTH, text.length)}
        value={text}
        onChangeText={changeText}
      />
      {text.trim() !== '' && allergies.length === 0 && (
        <Footnote icon='information-outline'>I see no food in that, so nothing is left out.</Footnote>
      )}
      {knownAllergies.length > 0 && <KnownAllergiesNote allergies={knownAllergies} />}
      {unknownAllergies.length > 0 && <UnknownAllergiesNote allergies={unknownAllergies} />}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: theme.spacing.sm },
})
