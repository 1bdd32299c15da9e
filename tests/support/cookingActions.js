import { act } from '@testing-library/react-native'
import { createSeededServices } from './launchAppStore.js'
import { pressControl, renderApp } from './renderApp.js'

/** Renders the app on `seed`, which has one CookingSession, opens it, and returns the services. */
export async function renderCookingMode(seed) {
  const services = await renderApp(createSeededServices(seed))
  await pressControl(`Resume ${seed.recipes[0].title}`)
  return services
}

export async function setForeground({ lifecycle }, isForeground) {
  await act(async () => lifecycle.setForeground(isForeground))
}
