import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'
import { useAppStore } from '../../context/AppStoreContext.js'
import { useAnnouncement } from '../../hooks/useAnnouncement.js'
import { getImportFailureDescription } from '../../messages/fileFailures.js'
import { ROUTES } from '../../navigation/routeNames.js'
import { theme } from '../../style/theme.js'
import { ActionButton } from '../core/ActionButton.js'
import { AppText } from '../core/AppText.js'
import { Illustration } from '../core/Illustration.js'
import { RowPanel } from '../core/Panel.js'
import { ProgressState } from '../core/ProgressState.js'
import { ScreenBody, ScreenFooter } from '../core/Screen.js'
import { StateMessage } from '../core/StateMessage.js'

const FORMATS = [
  { illustration: 'bell-pepper', appNames: 'Paprika', fileTypes: '.paprikarecipes' },
  { illustration: 'apple', appNames: 'Mela', fileTypes: '.melarecipes or .melarecipe' },
  {
    illustration: 'herb',
    appNames: 'Nextcloud, RecipeSage and others',
    fileTypes: 'schema.org .json, or a ZIP of them',
  },
]

export const ImportIntro = observer(function ImportIntro() {
  const { recipeImportStore } = useAppStore()
  const isPicking = recipeImportStore.status === 'picking'

  return (
    <>
      <ScreenBody>
        <StateMessage
          illustration='package'
          sideIllustrations={['noodles', 'cake', 'taco']}
          title='Bring your recipes along'
          description='Export them from your other app, then choose the file. It is read on this phone and sent nowhere.'
        />
        <RowPanel>
          {FORMATS.map(({ illustration, appNames, fileTypes }) => (
            <View key={appNames} accessible style={styles.format}>
              <Illustration name={illustration} size={32} />
              <View style={styles.formatTexts}>
                <AppText>{appNames}</AppText>
                <AppText variant='small' isMuted>
                  {fileTypes}
                </AppText>
              </View>
            </View>
          ))}
        </RowPanel>
      </ScreenBody>
      <ScreenFooter>
        <ActionButton
          label={isPicking ? 'Waiting for the file…' : 'Choose a file'}
          icon='folder-open-outline'
          disabled={isPicking}
          onPress={() => recipeImportStore.importFile()}
        />
      </ScreenFooter>
    </>
  )
})

export const ImportProgress = observer(function ImportProgress({ job }) {
  const { completedCount, entryCount, title } = job.progress
  return (
    <ProgressState
      title='Unpacking your recipes'
      value={completedCount}
      maxValue={entryCount}
      onCancel={() => job.cancelImport()}
    >
      <View>
        <AppText isBold isCentered>
          {entryCount > 0 ? `${completedCount} of ${entryCount}` : 'Opening the file…'}
        </AppText>
        <AppText isMuted isCentered numberOfLines={1}>
          {title || job.summary.fileName}
        </AppText>
      </View>
    </ProgressState>
  )
})

export function ImportRefusal({ failureCode }) {
  const navigation = useNavigation()
  const { recipeImportStore } = useAppStore()
  const description = getImportFailureDescription(failureCode)
  const isBackup = failureCode === 'backupFile'
  useAnnouncement(description)

  return (
    <>
      <ScreenBody>
        <StateMessage
          illustration='monocle'
          sideIllustrations={['package']}
          title='Nothing was imported'
          description={description}
        />
      </ScreenBody>
      <ScreenFooter>
        {isBackup && (
          <ActionButton label='Go to Back up and restore' onPress={() => navigation.replace(ROUTES.backup)} />
        )}
        <ActionButton
          label='Choose another file'
          variant={isBackup ? 'secondary' : 'primary'}
          onPress={() => recipeImportStore.importFile()}
        />
      </ScreenFooter>
    </>
  )
}

const styles = StyleSheet.create({
  format: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md, paddingVertical: theme.spacing.sm },
  formatTexts: { flex: 1 },
})
