import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { ActionButton } from '../components/core/ActionButton.js'
import { AppText } from '../components/core/AppText.js'
import { IconButton } from '../components/core/IconButton.js'
import { IllustrationScene } from '../components/core/IllustrationScene.js'
import { PageDots } from '../components/core/PageDots.js'
import { ScreenBody, ScreenFooter } from '../components/core/Screen.js'
import { DisplayTitle } from '../components/core/DisplayTitle.js'
import { FrostedPanel, FrostedScreen } from '../components/onboarding/FrostedScreen.js'
import { ONBOARDING_PANELS } from '../components/onboarding/OnboardingPanels.js'
import { useAppStore } from '../context/AppStoreContext.js'
import { useHardwareBack } from '../hooks/useHardwareBack.js'
import { ROUTES } from '../navigation/routeNames.js'
import { theme } from '../style/theme.js'

export const OnboardingScreen = observer(function OnboardingScreen({ navigation }) {
  const { preferencesStore } = useAppStore()
  const [panelIndex, setPanelIndex] = useState(0)
  const { title, illustration, sideIllustrations, buttonLabel, Content } = ONBOARDING_PANELS[panelIndex]
  const isFirstPanel = panelIndex === 0
  const isLastPanel = panelIndex === ONBOARDING_PANELS.length - 1

  // Each answer is stored as it is given, so skipping keeps it.
  const updatePreferences = changes => preferencesStore.updatePreferences(changes)
  const finishOnboarding = () => updatePreferences({ onboarded: true })
  const showNextPanel = () => setPanelIndex(panelIndex + 1)
  const showPreviousPanel = () => setPanelIndex(panelIndex - 1)
  useHardwareBack(!isFirstPanel, showPreviousPanel)

  return (
    <FrostedScreen>
      <View style={styles.header}>
        {!isFirstPanel && <IconButton label='Back' icon='arrow-left' onPress={showPreviousPanel} />}
        <AppText variant='title' style={styles.appName}>
          Simmer Down
        </AppText>
        <ActionButton label='Skip' variant='plain' onPress={finishOnboarding} />
      </View>
      <ScreenBody key={panelIndex}>
        <IllustrationScene
          illustration={illustration}
          sideIllustrations={sideIllustrations}
          maxRingSize={226}
          style={styles.scene}
        />
        <FrostedPanel>
          <DisplayTitle>{title}</DisplayTitle>
          <Content preferences={preferencesStore.preferences} onChange={updatePreferences} />
        </FrostedPanel>
      </ScreenBody>
      <ScreenFooter>
        <PageDots count={ONBOARDING_PANELS.length} activeIndex={panelIndex} />
        <ActionButton label={buttonLabel} onPress={isLastPanel ? finishOnboarding : showNextPanel} />
      </ScreenFooter>
      {isFirstPanel && (
        <ActionButton
          label='Restore a backup'
          variant='plain'
          isSmall
          onPress={() => navigation.navigate(ROUTES.backup)}
        />
      )}
    </FrostedScreen>
  )
})

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.xs,
  },
  scene: { minHeight: 104, marginBottom: -theme.spacing.sm },
  appName: { flex: 1 },
})
