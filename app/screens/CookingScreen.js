import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { IngredientsTab } from '../components/cooking/IngredientsTab.js'
import { StepsTab } from '../components/cooking/StepsTab.js'
import { useIsScreenVisible } from '../components/cooking/useIsScreenVisible.js'
import { useWakeLock } from '../components/cooking/useWakeLock.js'
import { Screen } from '../components/core/Screen.js'
import { useAppStore } from '../context/AppStoreContext.js'
import { useGoBackWhen } from '../hooks/useGoBackWhen.js'
import { COOKING_TABS, getInitialCookingTab } from '../navigation/cookingTabs.js'
import { FloatingTabBar, TAB_SCREEN_OPTIONS } from '../navigation/FloatingTabBar.js'
import { getMoodColor } from '../style/theme.js'

const Tab = createBottomTabNavigator()

export const CookingScreen = observer(function CookingScreen({ route }) {
  const { recipeId } = route.params
  const { cookingStore, recipeStore } = useAppStore()
  const [isSpeechOn, setIsSpeechOn] = useState(false)
  const session = cookingStore.getSession(recipeId)
  useWakeLock(useIsScreenVisible())
  useGoBackWhen(!session)
  if (!session) return <Screen />

  const recipe = recipeStore.getRecipe(recipeId)
  const tabProps = { recipe, session, isSpeechOn, onToggleSpeech: () => setIsSpeechOn(!isSpeechOn) }

  // Opening the timer of another dish changes `recipeId` without leaving this screen, so it keys the tabs.
  return (
    <Tab.Navigator
      initialRouteName={getInitialCookingTab(session)}
      backBehavior='none'
      screenOptions={TAB_SCREEN_OPTIONS}
      tabBar={tabBarProps => <FloatingTabBar {...tabBarProps} accent={getMoodColor(session.mood)} />}
    >
      <Tab.Screen name={COOKING_TABS.ingredients} options={{ iconName: 'format-list-checks' }}>
        {() => <IngredientsTab key={recipeId} {...tabProps} />}
      </Tab.Screen>
      <Tab.Screen name={COOKING_TABS.steps} options={{ iconName: 'pot-steam-outline' }}>
        {() => <StepsTab key={recipeId} {...tabProps} />}
      </Tab.Screen>
    </Tab.Navigator>
  )
})
