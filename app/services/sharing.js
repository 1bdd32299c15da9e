import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'

const IOS_TYPE_IDENTIFIERS = { 'text/plain': 'public.plain-text', 'application/zip': 'public.zip-archive' }

export const sharing = {
  shareText: text => Share.share({ message: text }),
  /** Opens the share sheet for the file at `uri`. `mimeType` is 'text/plain' or 'application/zip'. */
  shareFile: (uri, { mimeType, title }) =>
    shareAsync(uri, { mimeType, UTI: IOS_TYPE_IDENTIFIERS[mimeType], dialogTitle: title }),
}
