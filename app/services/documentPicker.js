import { getDocumentAsync } from 'expo-document-picker'
import { File } from 'expo-file-system'

export const documentPicker = {
  /** Resolves to the `{ uri, name, size }` of a temporary copy of the chosen file, or to `null` if the user cancels. */
  async pickFile() {
    // Paprika and Mela files have no registered MIME type, so a narrower `type` would hide them.
    const { canceled, assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true, base64: false })
    if (canceled) return null
    const [{ uri, name, size }] = assets
    // Some Android document providers report no size.
    return { uri, name, size: size ?? new File(uri).size }
  },
}
