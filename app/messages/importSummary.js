import { formatCount } from './formatting.js'

const YIELD_CAUSES = { missing: 'No servings were given', oversized: 'It makes a bigger batch' }

export function getSummaryTitle({ importedCount, duplicateCount, isCancelled, failureCode }) {
  if (isCancelled || failureCode) return 'Import stopped'
  if (importedCount > 0) return `${formatCount(importedCount, 'recipe')} moved in`
  return duplicateCount > 0 ? 'Nothing new here' : 'Nothing to import'
}

/** Returns the non-empty lists of an import's summary. Each row has a `title`, and may have `detail` and `recipeId`. */
export function getSummarySections({ skippedEntries, yieldNotices, photoFailures }) {
  const sections = [
    {
      title: 'Not imported',
      description: 'Fix these in the other app and import again, or add them by hand.',
      rows: skippedEntries.map(({ title, skipReason }) => ({ title, detail: skipReason })),
    },
    {
      title: 'Check the servings',
      description: 'Quantities are as written, and any original yield is in the notes.',
      rows: yieldNotices.map(({ recipeId, title, baseServings, yieldNotice }) => ({
        recipeId,
        title,
        detail: `${YIELD_CAUSES[yieldNotice]}. Set to serve ${baseServings}.`,
      })),
    },
    {
      title: 'Imported without a photo',
      description: 'The photo was damaged, or this phone is full.',
      rows: photoFailures,
    },
  ]
  return sections.filter(section => section.rows.length > 0)
}
