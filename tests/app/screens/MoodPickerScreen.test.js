import { screen } from '@testing-library/react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { createSeededServices } from '../../support/launchAppStore.js'
import { advanceTime, renderApp } from '../../support/renderApp.js'

test('a drag on the emoji row snaps to the nearest mood with a haptic', async () => {
  const { haptics } = await renderApp()

  fireGestureHandler(getByGestureTestId('mood-pan'), [{ translationX: 0 }, { translationX: -100, velocityX: 0 }])
  await advanceTime(500)

  expect(screen.getByRole('adjustable', { name: 'Mood' })).toHaveAccessibilityValue({ text: 'Happy' })
  expect(haptics.playedTypes).toContain('selection')
})

test('a build without a backend URL names the missing variable', async () => {
  const services = createSeededServices()
  services.backendClient.isConfigured = false

  await renderApp(services)

  expect(screen.getByText(/EXPO_PUBLIC_API_URL/)).toBeOnTheScreen()
})
