import { DRAFT_ERROR_MESSAGES } from '../../messages/recipeEditor.js'

/** Returns the `TextField` props that bind `field` of the draft of `form`. */
export function getFieldProps(form, field) {
  return {
    value: form.draft[field],
    error: DRAFT_ERROR_MESSAGES[form.getErrorCode(field)],
    onChangeText: text => form.updateDraft({ [field]: text }),
  }
}

/** Returns the `TextField` props that bind `field` of `row`. */
export function getRowFieldProps(form, row, field) {
  return {
    value: row[field],
    error: DRAFT_ERROR_MESSAGES[form.getErrorCode(field, row.id)],
    onChangeText: text => form.updateRow(row, { [field]: text }),
  }
}
