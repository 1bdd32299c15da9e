import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { observer } from 'mobx-react-lite'
import { useEffect } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { AppShell } from './app/components/shell/AppShell.js'
import { AppStoreContext } from './app/context/AppStoreContext.js'
import { MotionProvider } from './app/context/MotionContext.js'
import { ServicesContext } from './app/context/ServicesContext.js'
import { AppStore } from './app/store/AppStore.js'
import { FONT_SOURCES } from './app/style/fontSources.js'
import { PAPER_THEME } from './app/style/paperTheme.js'
import { memoizeByRecord } from './domain/memoizeByRecord.js'

SplashScreen.preventAutoHideAsync()

const Root = observer(function Root({ appStore }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES)
  // After a font error the app opens in the system font.
  const isReady = (areFontsLoaded || Boolean(fontError)) && appStore.loadStatus !== 'loading'

  useEffect(() => {
    if (isReady) SplashScreen.hide()
  }, [isReady])

  if (!isReady) return null
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <PaperThemeProvider theme={PAPER_THEME}>
            <ServicesContext value={appStore.services}>
              <AppStoreContext value={appStore}>
                <MotionProvider>
                  <StatusBar style='light' />
                  <AppShell />
                </MotionProvider>
              </AppStoreContext>
            </ServicesContext>
          </PaperThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
})

// Android remounts the app when it recreates the activity, as after a change of text size. A second store on the same
// services would compete with the first for storage and notifications.
const getAppStore = memoizeByRecord(services => {
  const appStore = new AppStore(services)
  appStore.loadData()
  return appStore
})

/** `services` holds the backend client and the device adapters. See index.js. */
export function App({ services }) {
  return <Root appStore={getAppStore(services)} />
}
