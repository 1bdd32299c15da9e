import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { observer } from 'mobx-react-lite'
import { useAppStore } from '../context/AppStoreContext.js'
import { useIsMotionReduced } from '../context/MotionContext.js'
import { BackupScreen } from '../screens/BackupScreen.js'
import { CookingFinishedScreen } from '../screens/CookingFinishedScreen.js'
import { CookingScreen } from '../screens/CookingScreen.js'
import { CreditsScreen } from '../screens/CreditsScreen.js'
import { ImportRecipesScreen } from '../screens/ImportRecipesScreen.js'
import { JournalEntryScreen } from '../screens/JournalEntryScreen.js'
import { LikedRecipesScreen } from '../screens/LikedRecipesScreen.js'
import { OnboardingScreen } from '../screens/OnboardingScreen.js'
import { PantryScanScreen } from '../screens/PantryScanScreen.js'
import { PasteRecipeScreen } from '../screens/PasteRecipeScreen.js'
import { PickForMeScreen } from '../screens/PickForMeScreen.js'
import { PrivacyScreen } from '../screens/PrivacyScreen.js'
import { RecipeDetailScreen } from '../screens/RecipeDetailScreen.js'
import { RecipeEditorScreen } from '../screens/RecipeEditorScreen.js'
import { SettingsScreen } from '../screens/SettingsScreen.js'
import { SwipeDeckScreen } from '../screens/SwipeDeckScreen.js'
import { MainTabs } from './MainTabs.js'
import { ROUTES } from './routeNames.js'

const Stack = createNativeStackNavigator()

// The iOS back swipe competes with the horizontal gestures of these screens.
const WITHOUT_BACK_SWIPE = { gestureEnabled: false }

// No screen uses a modal presentation, because iOS would draw it above the sheets, banners and snackbar.
export const RootNavigator = observer(function RootNavigator() {
  const { onboarded } = useAppStore().preferencesStore.preferences
  const isMotionReduced = useIsMotionReduced()

  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}>
      {onboarded ? (
        <Stack.Group>
          <Stack.Screen name={ROUTES.mainTabs} component={MainTabs} />
          <Stack.Screen name={ROUTES.swipeDeck} component={SwipeDeckScreen} options={WITHOUT_BACK_SWIPE} />
          <Stack.Screen
            name={ROUTES.recipeDetail}
            component={RecipeDetailScreen}
            getId={({ params }) => params.recipeId}
          />
          <Stack.Screen name={ROUTES.likedRecipes} component={LikedRecipesScreen} />
          <Stack.Screen name={ROUTES.pickForMe} component={PickForMeScreen} options={WITHOUT_BACK_SWIPE} />
          <Stack.Screen name={ROUTES.recipeEditor} component={RecipeEditorScreen} />
          <Stack.Screen name={ROUTES.pasteRecipe} component={PasteRecipeScreen} />
          <Stack.Screen name={ROUTES.importRecipes} component={ImportRecipesScreen} />
          <Stack.Screen name={ROUTES.cooking} component={CookingScreen} options={WITHOUT_BACK_SWIPE} />
          <Stack.Screen name={ROUTES.cookingFinished} component={CookingFinishedScreen} />
          <Stack.Screen name={ROUTES.journalEntry} component={JournalEntryScreen} />
          <Stack.Screen name={ROUTES.pantryScan} component={PantryScanScreen} />
          <Stack.Screen name={ROUTES.settings} component={SettingsScreen} />
          <Stack.Screen name={ROUTES.privacy} component={PrivacyScreen} />
          <Stack.Screen name={ROUTES.credits} component={CreditsScreen} />
        </Stack.Group>
      ) : (
        <Stack.Screen name={ROUTES.onboarding} component={OnboardingScreen} />
      )}
      <Stack.Screen navigationKey={onboarded ? 'main' : 'onboarding'} name={ROUTES.backup} component={BackupScreen} />
    </Stack.Navigator>
  )
})
