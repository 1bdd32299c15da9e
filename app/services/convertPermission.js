/**
 * Converts an Expo `PermissionResponse` to the status that every service reports:
 *
 * - 'granted'
 * - 'undetermined': not requested yet.
 * - 'denied': not granted, and the system prompt can still appear.
 * - 'blocked': only the system settings can grant it.
 */
export function convertPermission({ status, canAskAgain }) {
  return status === 'denied' && !canAskAgain ? 'blocked' : status
}
