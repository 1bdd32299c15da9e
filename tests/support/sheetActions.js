import { fireEvent, screen } from '@testing-library/react-native'
import { advanceTime } from './renderApp.js'

const SHEET_SETTLE_MS = 500

/** Closes the sheet with `title` without using its buttons, as a drag or a tap on the backdrop does. */
export async function dismissSheet(title) {
  fireEvent(screen.getByRole('heading', { name: title }), 'accessibilityEscape')
  await advanceTime(SHEET_SETTLE_MS)
}
