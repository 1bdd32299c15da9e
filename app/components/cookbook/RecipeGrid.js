import { useScrollToTop } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import { observer } from 'mobx-react-lite'
import { useEffect, useRef } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useAppStore } from '../../context/AppStoreContext.js'
import { useBottomInset } from '../../hooks/useBottomInset.js'
import { theme } from '../../style/theme.js'
import { WITHOUT_SCROLL_ANCHORING } from '../core/scrollAnchoring.js'
import { CookbookFilters } from './CookbookFilters.js'
import { CookbookShortcuts } from './CookbookShortcuts.js'
import { NoResults } from './CookbookStates.js'
import { DraftBanner } from './DraftBanner.js'
import { RecipeTile } from './RecipeTile.js'

/** At a font scale of 1. */
const MIN_COLUMN_WIDTH = 150
const MAX_COLUMN_COUNT = 2
const CELL_PADDING = theme.spacing.md / 2
const LIST_PADDING = theme.spacing.lg - CELL_PADDING

const getRecipeId = recipe => recipe.id

function renderRecipe({ item }) {
  return (
    <View style={styles.cell}>
      <RecipeTile recipe={item} />
    </View>
  )
}

const GridHeader = observer(function GridHeader() {
  const { filters, matchingRecipes } = useAppStore().cookbookStore
  return (
    <View style={styles.header}>
      <CookbookFilters />
      {filters.query === '' && matchingRecipes.length > 0 && (
        <View style={styles.shortcuts}>
          <CookbookShortcuts mood={filters.mood} />
          <DraftBanner />
        </View>
      )}
    </View>
  )
})

/** The saved recipes that match the search, below the filters. */
export const RecipeGrid = observer(function RecipeGrid() {
  const { filters, matchingRecipes } = useAppStore().cookbookStore
  const { width, fontScale } = useWindowDimensions()
  const bottomInset = useBottomInset()
  const listRef = useRef(null)
  useScrollToTop(listRef)

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false })
  }, [filters])

  return (
    <FlashList
      ref={listRef}
      data={matchingRecipes}
      keyExtractor={getRecipeId}
      renderItem={renderRecipe}
      numColumns={width / fontScale < MAX_COLUMN_COUNT * MIN_COLUMN_WIDTH ? 1 : MAX_COLUMN_COUNT}
      ListHeaderComponent={<GridHeader />}
      ListEmptyComponent={<NoResults />}
      maintainVisibleContentPosition={WITHOUT_SCROLL_ANCHORING}
      keyboardDismissMode='on-drag'
      keyboardShouldPersistTaps='handled'
      contentContainerStyle={{ paddingHorizontal: LIST_PADDING, paddingBottom: bottomInset }}
    />
  )
})

const styles = StyleSheet.create({
  header: { marginHorizontal: -LIST_PADDING, paddingBottom: 2 },
  shortcuts: {
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingTop: theme.spacing.sm,
    paddingBottom: theme.spacing.xs,
  },
  cell: { flexGrow: 1, padding: CELL_PADDING },
})
