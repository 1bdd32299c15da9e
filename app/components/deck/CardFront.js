import { StyleSheet, View } from 'react-native'
import { useAccent } from '../../context/AccentContext.js'
import { useIsCompact } from '../../hooks/useIsCompact.js'
import { formatRankingReason } from '../../messages/deck.js'
import { theme } from '../../style/theme.js'
import { ChipGroup } from '../core/Chip.js'
import { DisplayTitle } from '../core/DisplayTitle.js'
import { Footnote } from '../core/Footnote.js'
import { MoodChip } from '../recipe/MoodChip.js'
import { PantryCoverageChip } from '../recipe/PantryCoverageChip.js'
import { RecipeCover } from '../recipe/RecipeCover.js'
import { RecipeFactChips } from '../recipe/RecipeFactChips.js'
import { RecipeTeaser } from '../recipe/RecipeTeaser.js'

/** The cover, title and facts of a card. `reason` comes from `getRankingReasons`. */
export function CardFront({ recipe, mood, reason, ringOverlay }) {
  const accent = useAccent()
  // Recipe Detail shows both texts in full.
  const maxLineCount = useIsCompact() ? 2 : undefined

  return (
    <>
      <ChipGroup style={styles.tags}>
        {mood && <MoodChip mood={mood} />}
        <PantryCoverageChip recipe={recipe} />
      </ChipGroup>
      <RecipeCover recipe={recipe} maxRingSize={220} ringOverlay={ringOverlay} style={styles.cover} />
      <View style={styles.texts}>
        {reason && (
          <Footnote icon='creation' iconColor={accent}>
            {formatRankingReason(reason)}
          </Footnote>
        )}
        <DisplayTitle numberOfLines={maxLineCount}>{recipe.title}</DisplayTitle>
        <RecipeTeaser recipe={recipe} numberOfLines={maxLineCount} />
        <ChipGroup style={styles.facts}>
          <RecipeFactChips recipe={recipe} />
        </ChipGroup>
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  tags: { justifyContent: 'space-between', gap: theme.spacing.xs },
  cover: { minHeight: 80 },
  texts: { gap: 2 },
  facts: { gap: 6, marginTop: theme.spacing.sm },
})
