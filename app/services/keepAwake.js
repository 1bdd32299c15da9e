import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'

const LOCK_TAG = 'cooking'

// Android rejects both calls once the activity is destroyed, when there is no screen to keep awake.
const ignoreError = () => {}

export const keepAwake = {
  preventSleep: () => activateKeepAwakeAsync(LOCK_TAG).catch(ignoreError),
  allowSleep: () => deactivateKeepAwake(LOCK_TAG).catch(ignoreError),
}
