import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import { theme } from '../../style/theme.js'

/** A decorative MaterialCommunityIcons glyph. The control around it carries the label. */
export function Icon({ name, size = 22, color = theme.colors.text, style }) {
  return <MaterialCommunityIcons name={name} size={size} color={color} style={style} aria-hidden />
}
