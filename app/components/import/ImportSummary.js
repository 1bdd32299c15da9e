import { useNavigation } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import { StyleSheet, View } from 'react-native'
import { useAppStore } from '../../context/AppStoreContext.js'
import { getSummarySections } from '../../messages/importSummary.js'
import { ROUTES } from '../../navigation/routeNames.js'
import { theme } from '../../style/theme.js'
import { ActionButton } from '../core/ActionButton.js'
import { AppText } from '../core/AppText.js'
import { ListRow } from '../core/ListRow.js'
import { PanelListItem } from '../core/PanelListItem.js'
import { ScreenBody, ScreenFooter } from '../core/Screen.js'
import { SectionLabel } from '../core/SectionLabel.js'
import { ImportSummaryHeader } from './ImportSummaryHeader.js'

function flattenSections(sections) {
  return sections.flatMap(({ rows, ...heading }) => [
    { type: 'heading', ...heading },
    ...rows.map((row, index) => ({ type: 'row', ...row, isFirst: index === 0, isLast: index === rows.length - 1 })),
  ])
}

function SummaryHeading({ title, description }) {
  return (
    <View style={styles.heading}>
      <SectionLabel>{title}</SectionLabel>
      <AppText variant='small' isMuted>
        {description}
      </AppText>
    </View>
  )
}

function SummaryRow({ recipeId, title, detail, isFirst, isLast }) {
  const navigation = useNavigation()
  return (
    <PanelListItem isFirst={isFirst} isLast={isLast}>
      {recipeId ? (
        <ListRow
          label={title}
          description={detail}
          onPress={() => navigation.navigate(ROUTES.recipeDetail, { recipeId })}
        />
      ) : (
        <View accessible style={styles.skippedRow}>
          <AppText>{title}</AppText>
          <AppText variant='small' isMuted>
            {detail}
          </AppText>
        </View>
      )}
    </PanelListItem>
  )
}

function renderItem({ item }) {
  return item.type === 'heading' ? <SummaryHeading {...item} /> : <SummaryRow {...item} />
}

/** Accounts for every entry of a finished import. The list is virtualized, because it can name thousands. */
export function ImportSummary({ summary }) {
  const navigation = useNavigation()
  const { recipeImportStore } = useAppStore()
  const items = flattenSections(getSummarySections(summary))
  const header = <ImportSummaryHeader summary={summary} />

  return (
    <>
      {items.length > 0 ? (
        <FlashList
          tabIndex={0}
          data={items}
          getItemType={item => item.type}
          renderItem={renderItem}
          ListHeaderComponent={header}
        />
      ) : (
        <ScreenBody contentContainerStyle={styles.centeredBody}>{header}</ScreenBody>
      )}
      <ScreenFooter isRow>
        <ActionButton
          label='Another file'
          variant='secondary'
          onPress={() => recipeImportStore.importFile()}
          style={styles.anotherButton}
        />
        <ActionButton label='Done' onPress={() => navigation.goBack()} style={styles.doneButton} />
      </ScreenFooter>
    </>
  )
}

const styles = StyleSheet.create({
  centeredBody: { justifyContent: 'center', paddingHorizontal: 0 },
  heading: {
    gap: theme.spacing.xs,
    padding: theme.spacing.lg,
    paddingTop: theme.spacing.xl,
    paddingBottom: theme.spacing.md,
  },
  skippedRow: { paddingVertical: theme.spacing.sm },
  anotherButton: { flexGrow: 1 },
  doneButton: { flexGrow: 6 },
})
