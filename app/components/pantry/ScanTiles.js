import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import { useIsCompact } from '../../hooks/useIsCompact.js'
import { ROUTES } from '../../navigation/routeNames.js'
import { glassStyle, theme } from '../../style/theme.js'
import { AppText } from '../core/AppText.js'
import { Illustration } from '../core/Illustration.js'
import { PressableScale } from '../core/PressableScale.js'
import { TintGradient } from '../core/TintGradient.js'

const TILES = [
  { mode: 'photo', label: 'Snap a shelf', illustration: 'camera', color: theme.colors.primary },
  { mode: 'barcode', label: 'Scan a barcode', illustration: 'can', color: theme.moodColors.calm },
]

/** The buttons that open Pantry Scan in each of its modes. */
export function ScanTiles() {
  const navigation = useNavigation()
  const isCompact = useIsCompact()

  return (
    <View style={styles.tiles}>
      {TILES.map(({ mode, label, illustration, color }) => (
        <PressableScale
          key={mode}
          aria-label={label}
          onPress={() => navigation.navigate(ROUTES.pantryScan, { mode })}
          style={[styles.tile, isCompact && styles.compactTile]}
        >
          <TintGradient color={color} />
          <Illustration name={illustration} size={isCompact ? 36 : 56} />
          <AppText isBold isCentered>
            {label}
          </AppText>
        </PressableScale>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: theme.spacing.md },
  tile: {
    ...glassStyle,
    flex: 1,
    alignItems: 'center',
    gap: theme.spacing.xs,
    overflow: 'hidden',
    paddingHorizontal: theme.spacing.xs,
    paddingVertical: theme.spacing.lg,
    backgroundColor: theme.colors.surface,
    borderRadius: theme.radius.panel,
  },
  compactTile: { paddingVertical: theme.spacing.sm },
})
