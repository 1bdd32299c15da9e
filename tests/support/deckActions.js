import { fireEvent, screen, within } from '@testing-library/react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { MOODS } from '../../domain/enums.js'
import { advanceTime } from './renderApp.js'

const SWIPE_DISTANCE = 200
const SWIPE_SETTLE_MS = 500

/** Steps the adjustable control with `label` to `targetValue`, as a screen reader does. */
export function adjustControl(label, targetValue) {
  const getControl = () => screen.getByRole('adjustable', { name: label })
  const difference = targetValue - getControl().props['aria-valuenow']
  const nativeEvent = { actionName: difference > 0 ? 'increment' : 'decrement' }
  for (let count = 0; count < Math.abs(difference); count += 1) {
    fireEvent(getControl(), 'accessibilityAction', { nativeEvent })
  }
}

export function selectMood(mood) {
  adjustControl('Mood', MOODS.indexOf(mood))
}

export function getTopCard() {
  return within(screen.getByTestId('top-card'))
}

export function getTopCardTitle() {
  return getTopCard().getByRole('heading').props.children
}

export async function dragTopCard({ translationX, velocityX = 0 }) {
  fireGestureHandler(getByGestureTestId('top-card-pan'), [
    { translationX: 0 },
    { translationX },
    { translationX, velocityX },
  ])
  await advanceTime(SWIPE_SETTLE_MS)
}

export const swipeRight = () => dragTopCard({ translationX: SWIPE_DISTANCE })
export const swipeLeft = () => dragTopCard({ translationX: -SWIPE_DISTANCE })
