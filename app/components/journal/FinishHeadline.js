import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'
import { useAppStore } from '../../context/AppStoreContext.js'
import { getFinishMessages } from '../../messages/journal.js'
import { theme } from '../../style/theme.js'
import { AppText } from '../core/AppText.js'
import { DisplayTitle } from '../core/DisplayTitle.js'
import { IllustrationScene } from '../core/IllustrationScene.js'
import { useCookLogAppearance } from './useCookLogAppearance.js'

/** The finished dish and the chef's verdict, centered in the free space of a `ScreenBody`. */
export const FinishHeadline = observer(function FinishHeadline({ cookLog }) {
  const { moodSessionStore, recipeStore } = useAppStore()
  const appearance = useCookLogAppearance(cookLog)
  const recipe = recipeStore.getRecipe(cookLog.recipeId)
  const sassLevel = recipe ? moodSessionStore.getRecipeSassLevel(recipe) : moodSessionStore.sassLevel
  const { title, remark } = getFinishMessages(cookLog, sassLevel)

  return (
    <View style={styles.headline}>
      <IllustrationScene
        {...appearance}
        sideIllustrations={['party', 'fire', 'sparkles']}
        maxRingSize={184}
        style={styles.scene}
      />
      <DisplayTitle isCentered>{title}</DisplayTitle>
      <AppText variant='quote' isCentered>
        {remark}
      </AppText>
    </View>
  )
})

const styles = StyleSheet.create({
  headline: { flexGrow: 1, justifyContent: 'center', gap: theme.spacing.xs, paddingTop: theme.spacing.md },
  scene: { minHeight: 96, maxHeight: 228 },
})
