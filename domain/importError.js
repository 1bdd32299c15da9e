/** The reasons for refusing a pasted text, a recipe file or a backup as a whole. */
export const IMPORT_ERROR_CODES = {
  /** The pasted text is longer than `MAX_RECIPE_TEXT_LENGTH`. */
  textTooLong: 'textTooLong',
  /** The file is larger than `MAX_FILE_BYTES`, or than `MAX_DOCUMENT_BYTES` if it is not an archive. */
  fileTooLarge: 'fileTooLarge',
  /** The archive expands to more than `MAX_EXPANDED_BYTES`, or one entry to more than `MAX_ENTRY_BYTES`. */
  expandedTooLarge: 'expandedTooLarge',
  /** The file holds more than `MAX_ENTRY_COUNT` entries. */
  tooManyEntries: 'tooManyEntries',
  /** The end of the archive is missing, as after an interrupted download. */
  truncated: 'truncated',
  /** The file fails a checksum, syntax or record check. */
  corrupt: 'corrupt',
  /** The file is not in a format that the operation reads. */
  foreignFile: 'foreignFile',
  /** The file given to the recipe import is a backup, which belongs in Restore. */
  backupFile: 'backupFile',
  /** The backup was written by a later release. */
  newerFormat: 'newerFormat',
}

/** A refusal of a whole input. `code` is one of `IMPORT_ERROR_CODES`; `message` is for developers. */
export class ImportError extends Error {
  constructor(code, message, options) {
    super(message, options)
    this.name = 'ImportError'
    this.code = code
  }
}
