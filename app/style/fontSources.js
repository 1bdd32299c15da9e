import { AtkinsonHyperlegible_400Regular } from '@expo-google-fonts/atkinson-hyperlegible/400Regular'
import { AtkinsonHyperlegible_700Bold } from '@expo-google-fonts/atkinson-hyperlegible/700Bold'
import { EBGaramond_400Regular_Italic } from '@expo-google-fonts/eb-garamond/400Regular_Italic'
import { EBGaramond_500Medium } from '@expo-google-fonts/eb-garamond/500Medium'
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'

// Each weight is imported from its own path, because the packages' index files bundle every weight.
export const FONT_SOURCES = {
  AtkinsonHyperlegible_400Regular,
  AtkinsonHyperlegible_700Bold,
  EBGaramond_400Regular_Italic,
  EBGaramond_500Medium,
  ...MaterialCommunityIcons.font,
}
