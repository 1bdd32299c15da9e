import { formatCount } from './formatting.js'

export const SCAN_MODE_LABELS = { photo: 'Photo', barcode: 'Barcode' }

export const CAMERA_PERMISSION_MESSAGES = {
  undetermined: {
    title: 'Show me your shelves',
    description: 'The camera spots ingredients and reads barcodes. A photo is sent to be analysed, then deleted.',
    actionLabel: 'Continue',
  },
  denied: {
    title: 'The camera is off',
    description: 'Scanning needs the camera to see your ingredients and barcodes. Allow it, or type what you have.',
    actionLabel: 'Allow camera',
  },
  blocked: {
    title: 'The camera is off',
    description:
      'Scanning needs the camera to see your ingredients and barcodes. Allow it in your phone’s settings, or type what you have.',
    actionLabel: 'Open phone settings',
  },
}

export const DISCARD_REVIEW_MESSAGES = {
  title: 'Discard this list?',
  description: 'It hasn’t been added to your pantry yet.',
}

export const ANALYZING_MESSAGES = {
  photo: {
    illustration: 'monocle',
    title: 'Having a good look',
    description: 'This takes a few seconds. Then the photo is deleted.',
  },
  barcode: { illustration: 'magnifier', title: 'Looking it up', description: 'Got the barcode. Now for its name.' },
}

const FAILURE_MESSAGES = {
  offline: {
    illustration: 'tired',
    title: 'Scanning needs internet',
    description: 'You’re offline. Typing works without a connection.',
  },
  unrecognized: {
    illustration: 'monocle',
    title: 'I don’t see any food',
    description: 'Move closer, add some light, and turn the labels to the camera.',
  },
  'unknown-product': {
    illustration: 'magnifier',
    title: 'Product not found',
    description: 'Open Food Facts doesn’t know this barcode yet.',
    retryLabel: 'Scan another',
  },
  'camera-unavailable': {
    illustration: 'camera',
    title: 'The camera would not start',
    description: 'Another app may be using it.',
  },
  'capture-failed': {
    illustration: 'camera',
    title: 'The photo didn’t come out',
    description: 'This phone may be low on space.',
  },
  timeout: {
    illustration: 'alarm-clock',
    title: 'That took too long',
    description: 'No answer came in time. Your connection may be slow.',
  },
  network: {
    illustration: 'sulking',
    title: 'No connection',
    description: 'The kitchen could not be reached. Check your connection.',
  },
  'invalid-response': {
    illustration: 'sulking',
    title: 'No connection',
    description: 'Something else answered. This Wi-Fi may need you to sign in.',
  },
  'rate-limited': {
    illustration: 'stressed',
    title: 'The kitchen is busy',
    description: 'There are too many scans right now. Give it a little while.',
  },
  unconfigured: {
    illustration: 'sulking',
    title: 'Scanning is not set up',
    description: 'This build of the app has no server address.',
  },
  server: {
    illustration: 'sulking',
    title: 'That scan didn’t work',
    description: 'The service is slow or down. Try again in a moment.',
  },
}

export function getScanFailureMessages(failureCode) {
  return FAILURE_MESSAGES[failureCode] ?? FAILURE_MESSAGES.server
}

/** `source` is that of a `ScanReview`. */
export function getReviewMessages(source, entryCount) {
  if (source === 'manual') {
    return {
      title: 'What have you got?',
      description: 'Put commas between things to add several.',
      fieldLabel: 'Type what you have',
      discardLabel: 'Cancel',
    }
  }
  if (source === 'barcode') {
    return {
      title: 'Found it',
      description: 'Tap the name to change it.',
      fieldLabel: 'Add something else',
      discardLabel: 'Skip',
    }
  }
  return {
    title: entryCount > 0 ? `I spy ${formatCount(entryCount, 'thing')}` : 'Nothing left to add',
    description: 'Tap one to fix it. The photo is already gone.',
    fieldLabel: 'Add something I missed',
    discardLabel: 'Retake',
  }
}
