import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { observer } from 'mobx-react-lite'
import { CookingBar } from '../components/cooking/CookingBar.js'
import { useAppStore } from '../context/AppStoreContext.js'
import { CookbookScreen } from '../screens/CookbookScreen.js'
import { JournalScreen } from '../screens/JournalScreen.js'
import { MoodPickerScreen } from '../screens/MoodPickerScreen.js'
import { PantryScreen } from '../screens/PantryScreen.js'
import { ShoppingListScreen } from '../screens/ShoppingListScreen.js'
import { getMoodColor, theme } from '../style/theme.js'
import { FloatingTabBar, TAB_SCREEN_OPTIONS } from './FloatingTabBar.js'
import { TABS } from './routeNames.js'
import { TabBlurTarget } from './TabBlurTarget.js'

const Tab = createBottomTabNavigator()

const MainTabBar = observer(function MainTabBar(tabBarProps) {
  const { moodPickerStore } = useAppStore()
  const { routes, index } = tabBarProps.state
  const accent = routes[index].name === TABS.mood ? getMoodColor(moodPickerStore.choices.mood) : theme.colors.primary
  return (
    <FloatingTabBar {...tabBarProps} accent={accent}>
      <CookingBar />
    </FloatingTabBar>
  )
})

export function MainTabs() {
  return (
    <Tab.Navigator
      screenOptions={TAB_SCREEN_OPTIONS}
      screenLayout={({ children }) => <TabBlurTarget>{children}</TabBlurTarget>}
      tabBar={tabBarProps => <MainTabBar {...tabBarProps} />}
    >
      <Tab.Screen name={TABS.mood} component={MoodPickerScreen} options={{ iconName: 'emoticon-outline' }} />
      <Tab.Screen
        name={TABS.cookbook}
        component={CookbookScreen}
        options={{ iconName: 'book-open-page-variant-outline' }}
      />
      <Tab.Screen name={TABS.pantry} component={PantryScreen} options={{ iconName: 'fridge-outline' }} />
      <Tab.Screen name={TABS.shopping} component={ShoppingListScreen} options={{ iconName: 'basket-outline' }} />
      <Tab.Screen name={TABS.journal} component={JournalScreen} options={{ iconName: 'calendar-heart' }} />
    </Tab.Navigator>
  )
}
