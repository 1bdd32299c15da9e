import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { App } from '../../App.js'
import { TAB_ROLE } from '../../app/navigation/FloatingTabBar.js'
import { Pager } from '../../app/services/Pager.js'
import { createSeededServices } from './launchAppStore.js'

const ANIMATION_SETTLE_MS = 500

/** Advances the fake timers and lets React render. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs))
}

/** Renders the whole app on fake `services`, and returns them once the first screen is shown. */
export async function renderApp(services = createSeededServices()) {
  render(<App services={{ ...services, Pager }} />)
  await advanceTime(0)
  await advanceTime(0)
  return services
}

/** Presses the control with the accessible `name`, and waits for the animations that it starts. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role === 'tab' ? TAB_ROLE : role, { name }))
  await advanceTime(ANIMATION_SETTLE_MS)
}

/** Replaces the text of the field with the accessible `label`, and waits for any debounce. */
export async function enterText(label, text) {
  const [input] = screen.getAllByLabelText(label).filter(element => element.type === 'TextInput')
  fireEvent.changeText(input, text)
  await advanceTime(ANIMATION_SETTLE_MS)
}
