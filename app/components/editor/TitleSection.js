import { observer } from 'mobx-react-lite'
import { StyleSheet } from 'react-native'
import { getDraftIllustration } from '../../../domain/recipeDraft/applyDraft.js'
import { useAppStore } from '../../context/AppStoreContext.js'
import { getMoodColor, theme } from '../../style/theme.js'
import { ServingsStepper } from '../core/ServingsStepper.js'
import { getFieldProps } from './fieldProps.js'
import { FormSection } from './FormSection.js'
import { IllustrationPicker } from './IllustrationPicker.js'
import { ScrollAnchor } from './ScrollAnchor.js'
import { WrappingField } from './WrappingField.js'

/** The title, illustration and servings. */
export const TitleSection = observer(function TitleSection({ form }) {
  const { journalStore, recipeStore } = useAppStore()
  const { draft } = form
  const recipe = recipeStore.getRecipe(draft.id)

  return (
    <>
      <FormSection label='Title'>
        <ScrollAnchor name='title' style={styles.row}>
          <WrappingField
            {...getFieldProps(form, 'title')}
            label='Title'
            placeholder='What do you call it?'
            autoCapitalize='words'
            style={styles.title}
          />
          <IllustrationPicker
            illustration={getDraftIllustration(draft)}
            color={getMoodColor(draft.moodTags[0])}
            hasPhoto={Boolean(recipe && journalStore.getCoverUri(recipe))}
            onChange={illustration => form.updateDraft({ illustration })}
          />
        </ScrollAnchor>
      </FormSection>
      <FormSection
        label='Servings'
        accessory={
          <ServingsStepper
            servings={draft.baseServings}
            onChange={baseServings => form.updateDraft({ baseServings })}
          />
        }
      />
    </>
  )
})

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: theme.spacing.sm },
  title: { flex: 1 },
})
