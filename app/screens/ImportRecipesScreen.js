import { observer } from 'mobx-react-lite'
import { useEffect } from 'react'
import { Screen } from '../components/core/Screen.js'
import { ScreenHeader } from '../components/core/ScreenHeader.js'
import { ImportIntro, ImportProgress, ImportRefusal } from '../components/import/ImportStates.js'
import { ImportSummary } from '../components/import/ImportSummary.js'
import { useAppStore } from '../context/AppStoreContext.js'

export const ImportRecipesScreen = observer(function ImportRecipesScreen() {
  const { recipeImportStore } = useAppStore()
  const { job, status } = recipeImportStore

  useEffect(() => () => recipeImportStore.dismissSummary(), [recipeImportStore])

  function renderState() {
    if (status === 'importing') return <ImportProgress job={job} />
    if (status !== 'finished') return <ImportIntro />
    if (job.isRefused) return <ImportRefusal failureCode={job.summary.failureCode} />
    return <ImportSummary summary={job.summary} />
  }

  return (
    <Screen>
      <ScreenHeader title='Import a file' />
      {renderState()}
    </Screen>
  )
})
