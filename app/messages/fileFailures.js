import {
  MAX_DOCUMENT_BYTES,
  MAX_ENTRY_BYTES,
  MAX_ENTRY_COUNT,
  MAX_EXPANDED_BYTES,
  MAX_FILE_BYTES,
} from '../../domain/archive/limits.js'

const formatBytes = byteCount => (byteCount >= 1e9 ? `${byteCount / 1e9} GB` : `${byteCount / 1e6} MB`)

const COMMON_DESCRIPTIONS = {
  fileTooLarge: `The file is too large. The limit is ${formatBytes(MAX_FILE_BYTES)} for a ZIP or a whole cookbook, and ${formatBytes(MAX_DOCUMENT_BYTES)} for anything else.`,
  expandedTooLarge: `The file is too large once unpacked. The limit is ${formatBytes(MAX_EXPANDED_BYTES)} in all, and ${formatBytes(MAX_ENTRY_BYTES)} for one item.`,
  tooManyEntries: `The file holds more than ${MAX_ENTRY_COUNT.toLocaleString('en')} items, which is the limit.`,
  textTooLong: 'The file holds a text that is too long to be a recipe.',
  truncated: 'The end of the file is missing, as after an interrupted download. Download or copy it again.',
  corrupt: 'The file is damaged. Try another copy, or export it again.',
  newerFormat: 'A newer version of Simmer Down made this backup. Update the app, then try again.',
  readFailed: 'This phone could not open the file. If it is in the cloud, download it first.',
  writeFailed: 'This phone may be out of space. Free some, then try again.',
}

const IMPORT_DESCRIPTIONS = {
  ...COMMON_DESCRIPTIONS,
  foreignFile: 'This is not a recipe export. Choose one from Paprika, Mela, Nextcloud Cookbook or RecipeSage.',
  backupFile: 'This is a Simmer Down backup, so restore it instead of importing it.',
}

const RESTORE_DESCRIPTIONS = {
  ...COMMON_DESCRIPTIONS,
  foreignFile: 'This is not a Simmer Down backup. Look for a ZIP file whose name starts with “simmer-down-backup”.',
}

/** Returns the cause of an import's `failureCode`, and what to do next. */
export function getImportFailureDescription(failureCode) {
  return IMPORT_DESCRIPTIONS[failureCode]
}

/** Returns the `title` and `description` of `BackupStore.failure`. */
export function getBackupFailureMessages({ operation, code }) {
  if (operation !== 'export') {
    return { title: 'Nothing was restored', description: `${RESTORE_DESCRIPTIONS[code]} Your data is unchanged.` }
  }
  const tooLargeDescription = `There is more here than one ${formatBytes(MAX_FILE_BYTES)} backup can hold. Delete some photos or recipes, then try again.`
  return {
    title: 'The backup was not made',
    description: code === 'writeFailed' ? COMMON_DESCRIPTIONS.writeFailed : tooLargeDescription,
  }
}
