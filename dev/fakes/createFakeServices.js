import { strToU8 } from 'fflate'
import { createFakeBackendClient } from './createFakeBackendClient.js'
import { createFakeCamera } from './createFakeCamera.js'
import { createFakeCookingServices } from './createFakeCookingServices.js'
import { createFakeDocumentPicker } from './createFakeDocumentPicker.js'
import { createFakeFiles } from './createFakeFiles.js'
import { createFakeImagePicker } from './createFakeImagePicker.js'
import { createFakeNotifications } from './createFakeNotifications.js'
import { createFakeStorage } from './createFakeStorage.js'

function createFakeNetwork() {
  let isOnline = true
  let listener
  return {
    watchConnection(newListener) {
      listener = newListener
      listener(isOnline)
    },
    setOnline(value) {
      isOnline = value
      listener?.(isOnline)
    },
  }
}

function createFakeLifecycle() {
  let listener
  return {
    watchForeground: newListener => (listener = newListener),
    setForeground: isForeground => listener(isForeground),
  }
}

function createFakeHaptics() {
  const playedTypes = []
  return {
    playedTypes,
    playSelection: () => playedTypes.push('selection'),
    playImpact: () => playedTypes.push('impact'),
    playSuccess: () => playedTypes.push('success'),
    playWarning: () => playedTypes.push('warning'),
  }
}

function createFakeLinks() {
  const openedUrls = []
  return {
    openedUrls,
    openUrl: async url => openedUrls.push(url),
    openSystemSettings: async () => openedUrls.push('app-settings:'),
  }
}

function createFakeSharing(files) {
  const sharedTexts = []
  const sharedFiles = []
  return {
    sharedTexts,
    sharedFiles,
    shareText: async text => sharedTexts.push(text),
    shareFile: async (uri, { mimeType }) => sharedFiles.push({ uri, mimeType, bytes: await files.readFile(uri) }),
  }
}

function createFakeImages(files) {
  return {
    resizePhoto: async (uri, maxSidePx) =>
      files.addTemporaryFile(`${crypto.randomUUID()}.jpg`, strToU8(`${uri} at ${maxSidePx} px`)),
  }
}

/** The services of index.js, in memory and free of React Native, for tests and benchmarks. */
export function createFakeServices(overrides) {
  const files = createFakeFiles()
  return {
    backendClient: createFakeBackendClient(),
    storage: createFakeStorage(),
    createId: () => crypto.randomUUID(),
    locale: { languageTag: 'en-GB', measurementSystem: 'metric', weekStartsOn: 1 },
    camera: createFakeCamera(files),
    documentPicker: createFakeDocumentPicker(files),
    files,
    haptics: createFakeHaptics(),
    imagePicker: createFakeImagePicker(files),
    images: createFakeImages(files),
    lifecycle: createFakeLifecycle(),
    links: createFakeLinks(),
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    sharing: createFakeSharing(files),
    ...createFakeCookingServices(),
    ...overrides,
  }
}
