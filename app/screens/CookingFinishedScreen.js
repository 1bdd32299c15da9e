import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { ActionButton } from '../components/core/ActionButton.js'
import { Screen, ScreenBody, ScreenFooter } from '../components/core/Screen.js'
import { SwitchRow } from '../components/core/SwitchRow.js'
import { CookLogForm } from '../components/journal/CookLogForm.js'
import { FinishHeadline } from '../components/journal/FinishHeadline.js'
import { useAppStore } from '../context/AppStoreContext.js'
import { useGoBackWhen } from '../hooks/useGoBackWhen.js'
import { getMoodColor, theme } from '../style/theme.js'

/** Asks for the rating, note and photo of a new CookLog. Only "Done" applies "Keep in my cookbook". */
export const CookingFinishedScreen = observer(function CookingFinishedScreen({ navigation, route }) {
  const { journalStore, snackbarStore } = useAppStore()
  const [shouldSaveRecipe, setShouldSaveRecipe] = useState(true)
  const cookLog = journalStore.getCookLog(route.params.cookLogId)
  useGoBackWhen(!cookLog)
  if (!cookLog) return <Screen />

  function handleDone() {
    journalStore.setRecipeSaved(cookLog.id, shouldSaveRecipe)
    snackbarStore.showMessage('Added to your journal.')
    navigation.goBack()
  }

  return (
    <Screen accent={getMoodColor(cookLog.mood)}>
      <ActionButton label='Skip' variant='plain' onPress={() => navigation.goBack()} style={styles.skipButton} />
      <ScreenBody>
        <FinishHeadline cookLog={cookLog} />
        <CookLogForm cookLog={cookLog}>
          {cookLog.recipeId !== null && (
            <SwitchRow
              label='Keep in my cookbook'
              isOn={shouldSaveRecipe}
              onChange={setShouldSaveRecipe}
              style={styles.switchRow}
            />
          )}
        </CookLogForm>
      </ScreenBody>
      <ScreenFooter>
        <ActionButton label='Done' onPress={handleDone} />
      </ScreenFooter>
    </Screen>
  )
})

const styles = StyleSheet.create({
  skipButton: { alignSelf: 'flex-end', minHeight: theme.sizes.touchTarget, paddingHorizontal: theme.spacing.lg },
  switchRow: { marginTop: -theme.spacing.xs, marginBottom: -theme.spacing.sm },
})
