import { expandGzip, getGzipSize, isGzip } from './archive/decompression.js'
import { parseJsonBytes } from './archive/json.js'
import { MAX_ENTRY_BYTES, MAX_ENTRY_COUNT, MAX_EXPANDED_BYTES, assertWithinLimit } from './archive/limits.js'
import { isZip } from './archive/zipReader.js'
import { convertDraft } from './import/convertDraft.js'
import { createFileDocument, listArchiveDocuments } from './import/documents.js'
import { SKIP_REASONS } from './import/skipReasons.js'
import { IMPORT_ERROR_CODES, ImportError } from './importError.js'
import { createTimestamp } from './time.js'

const { expandedTooLarge, foreignFile, tooManyEntries } = IMPORT_ERROR_CODES

function findSourceRecipes(document, bytes) {
  return document.format.findRecipes(parseJsonBytes(isGzip(bytes) ? expandGzip(bytes) : bytes))
}

/** Reads a file that is not an archive. Any failure refuses the file. */
function readFileDocument(document) {
  const sourceRecipes = findSourceRecipes(document, document.readBytes())
  if (sourceRecipes.length === 0) throw new ImportError(foreignFile, `Document ${document.name} holds no recipe`)
  return { sourceRecipes, gzipSize: 0, skipReason: null }
}

/** Reads one file of an archive. A failure gives a `skipReason`, so that the other files still import. */
function readArchiveDocument(document) {
  let gzipSize = 0
  try {
    const bytes = document.readBytes()
    // Capped, because the trailer of a cut-off entry is arbitrary and must not refuse the whole archive.
    if (isGzip(bytes)) gzipSize = Math.min(getGzipSize(bytes), MAX_ENTRY_BYTES)
    const sourceRecipes = findSourceRecipes(document, bytes)
    return { sourceRecipes, gzipSize, skipReason: sourceRecipes.length === 0 ? SKIP_REASONS.notRecipe : null }
  } catch (error) {
    if (!(error instanceof ImportError)) throw error
    const skipReason = error.code === expandedTooLarge ? SKIP_REASONS.tooLarge : SKIP_REASONS.unreadable
    return { sourceRecipes: [], gzipSize, skipReason }
  }
}

function convertSourceRecipe(sourceRecipe, document, timestamp) {
  const draft = document.format.createDraft(sourceRecipe)
  const photoBase64 = draft.photoBase64 ?? document.readPhotoBase64()
  return convertDraft({ ...draft, photoBase64 }, { fallbackTitle: document.name, timestamp })
}

/**
 * Reads a Paprika, Mela or schema.org export, expanding one archive entry per iteration. The caller stores each photo,
 * yields to the event loop between iterations, and cancels by leaving the loop.
 *
 * Yields one of these for each entry, with `entryIndex` and `entryCount` added for a progress bar. `entryCount` grows
 * when a file inside an archive holds several recipes.
 * - `{ recipe, photoBase64, yieldNotice }`. `recipe` is a valid saved Recipe whose `photoPath` is `null`. Its id derives
 *   from its content: if the id is already stored, count a duplicate and keep the stored record, which may be edited.
 *   `photoBase64` is `null` or an image in the exporter's format, not always JPEG. `yieldNotice` is `null`, or 'missing'
 *   or 'oversized' when `baseServings` had to be chosen; quantities are as written in every case.
 * - `{ title, skipReason }`, where `skipReason` is a sentence for users.
 *
 * @param fileName Selects the format of a file that is not a ZIP archive.
 * @param bytes The file as a Uint8Array.
 * @param options.timestamp The `createdAt` and `updatedAt` of the recipes. Defaults to the current time.
 * @throws {ImportError} `fileTooLarge`, `expandedTooLarge`, `tooManyEntries`, `truncated`, `corrupt`, `foreignFile` or
 *   `backupFile`, from the first iteration. `expandedTooLarge` and `tooManyEntries` can also come from a later one,
 *   because gzip sizes and recipe counts are known only when their entry is read.
 */
export function* parseRecipeFile(fileName, bytes, { timestamp = createTimestamp() } = {}) {
  const isArchive = isZip(bytes)
  const documents = isArchive ? listArchiveDocuments(bytes) : [createFileDocument(fileName, bytes)]
  const readDocument = isArchive ? readArchiveDocument : readFileDocument
  let entryCount = documents.length
  let entryIndex = 0
  let expandedSize = 0

  for (const document of documents) {
    const { sourceRecipes, gzipSize, skipReason } = readDocument(document)
    expandedSize += gzipSize
    entryCount += Math.max(sourceRecipes.length - 1, 0)
    assertWithinLimit({ name: 'expandedSize', value: expandedSize, limit: MAX_EXPANDED_BYTES, code: expandedTooLarge })
    assertWithinLimit({ name: 'entryCount', value: entryCount, limit: MAX_ENTRY_COUNT, code: tooManyEntries })

    if (skipReason) yield { title: document.name, skipReason, entryIndex: entryIndex++, entryCount }
    for (const sourceRecipe of sourceRecipes) {
      yield { ...convertSourceRecipe(sourceRecipe, document, timestamp), entryIndex: entryIndex++, entryCount }
    }
  }
}
