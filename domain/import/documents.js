import { strFromU8 } from 'fflate'
import { MAX_DOCUMENT_BYTES, assertWithinLimit } from '../archive/limits.js'
import { listZipEntries } from '../archive/zipReader.js'
import { RECORDS_PATH } from '../backup/format.js'
import { IMPORT_ERROR_CODES, ImportError } from '../importError.js'
import * as mela from './mela.js'
import * as paprika from './paprika.js'
import * as schemaOrg from './schemaOrg.js'

const FORMATS_BY_EXTENSION = new Map([
  ['paprikarecipe', paprika],
  ['melarecipe', mela],
  ['json', schemaOrg],
  ['jsonld', schemaOrg],
])

const MACOS_METADATA_PATH = /(?:^|\/)(?:__MACOSX\/|\._)/
const UNTITLED_RECIPE_TITLE = 'Untitled recipe'

// Nextcloud Cookbook gives each recipe a directory with these files. The photos are in order of preference.
const NEXTCLOUD_RECIPE_NAME = 'recipe.json'
const NEXTCLOUD_PHOTO_NAMES = ['full.jpg', 'thumb.jpg']

const findFormat = path => FORMATS_BY_EXTENSION.get(path.split('.').at(-1).toLowerCase())

function getDocumentName(path) {
  const [fileName, directoryName] = path.split('/').reverse()
  const name = fileName === NEXTCLOUD_RECIPE_NAME && directoryName ? directoryName : fileName.replace(/\.\w+$/, '')
  return name.trim() || UNTITLED_RECIPE_TITLE
}

/** A damaged photo gives `null`, so that it does not cost the recipe. */
function readNextcloudPhoto(path, entriesByPath) {
  if (path.split('/').at(-1) !== NEXTCLOUD_RECIPE_NAME) return null
  const directoryPath = path.slice(0, -NEXTCLOUD_RECIPE_NAME.length)
  const photoEntry = NEXTCLOUD_PHOTO_NAMES.map(name => entriesByPath.get(directoryPath + name)).find(Boolean)
  try {
    return photoEntry?.size ? btoa(strFromU8(photoEntry.readBytes(), true)) : null
  } catch (error) {
    if (error instanceof ImportError) return null
    throw error
  }
}

/**
 * Describes a file that is not an archive as a document: `{ name, format, readBytes, readPhotoBase64 }`.
 *
 * @throws {ImportError} `foreignFile` or `fileTooLarge`.
 */
export function createFileDocument(fileName, bytes) {
  const format = findFormat(fileName)
  if (!format) throw new ImportError(IMPORT_ERROR_CODES.foreignFile, `${fileName} is not a ZIP or a recipe file`)
  const code = IMPORT_ERROR_CODES.fileTooLarge
  assertWithinLimit({ name: 'bytes.length', value: bytes.length, limit: MAX_DOCUMENT_BYTES, code })
  return { name: getDocumentName(fileName), format, readBytes: () => bytes, readPhotoBase64: () => null }
}

/**
 * Returns a document, as from `createFileDocument`, for each recipe file in the ZIP archive `bytes`. Expands none.
 *
 * @throws {ImportError} `backupFile`, `foreignFile`, or a code of `listZipEntries`.
 */
export function listArchiveDocuments(bytes) {
  const entries = listZipEntries(bytes)
  const entriesByPath = new Map(entries.map(entry => [entry.path, entry]))
  if (entriesByPath.has(RECORDS_PATH)) {
    throw new ImportError(IMPORT_ERROR_CODES.backupFile, `The archive is a backup: it holds ${RECORDS_PATH}`)
  }

  const recipeEntries = entries.filter(({ path }) => findFormat(path) && !MACOS_METADATA_PATH.test(path))
  if (recipeEntries.length === 0) {
    throw new ImportError(IMPORT_ERROR_CODES.foreignFile, `None of ${entries.length} ZIP entries is a recipe file`)
  }
  return recipeEntries.map(({ path, readBytes }) => ({
    name: getDocumentName(path),
    format: findFormat(path),
    readBytes,
    readPhotoBase64: () => readNextcloudPhoto(path, entriesByPath),
  }))
}
