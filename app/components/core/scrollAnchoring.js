/**
 * A value for FlashList's `maintainVisibleContentPosition`. By default the list follows its first visible row when the
 * data changes, which scrolls a header or newly inserted rows out of view.
 */
export const WITHOUT_SCROLL_ANCHORING = { disabled: true }
