import '@expo/metro-runtime'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { registerRootComponent } from 'expo'
import { TextInput } from 'react-native'
import { App } from '../App.js'
import { BackendClient } from '../app/api/BackendClient.js'
import { BACKEND_URL } from '../app/config/backendUrl.js'
import { documentPicker } from '../app/services/documentPicker.js'
import { imagePicker } from '../app/services/imagePicker.js'
import { images } from '../app/services/images.js'
import { lifecycle } from '../app/services/lifecycle.js'
import { getDeviceLocale } from '../app/services/locale.js'
import { network } from '../app/services/network.js'
import { createBrowserCamera } from './browser/createBrowserCamera.js'
import { createBrowserCookingServices } from './browser/createBrowserCookingServices.js'
import { createBrowserFiles } from './browser/createBrowserFiles.js'
import { createBrowserSharing } from './browser/createBrowserSharing.js'
import { createFakeServices } from './fakes/createFakeServices.js'
import { createFakeStorage } from './fakes/createFakeStorage.js'

const DEFAULT_BACKEND_PORT = '3000'

// Tests set these before the page loads. `memoryStorage` is `{ entries, shouldFailReads, shouldFailWrites }`.
const { backendUrl = getBackendUrl(), memoryStorage } = globalThis.previewOptions ?? {}

// The bottom sheet calls this React Native method, which react-native-web has under its earlier name.
TextInput.State.currentlyFocusedInput = () => TextInput.State.currentlyFocusedField()

function getBackendUrl() {
  const port = BACKEND_URL ? new URL(BACKEND_URL).port : DEFAULT_BACKEND_PORT
  return `http://${location.hostname}:${port}`
}

/** The browser build of expo-localization has no reliable first weekday. */
function getBrowserLocale() {
  const { firstDay = 1 } = new Intl.Locale(navigator.language).getWeekInfo?.() ?? {}
  return { ...getDeviceLocale(), weekStartsOn: firstDay % 7 }
}

function createStorage() {
  if (!memoryStorage) return AsyncStorage
  const { entries, ...failureFlags } = memoryStorage
  return Object.assign(createFakeStorage(entries), failureFlags)
}

async function startPreview() {
  const files = await createBrowserFiles()
  const services = createFakeServices({
    backendClient: new BackendClient(backendUrl),
    storage: createStorage(),
    // `crypto.randomUUID` is missing when the page is opened over HTTP from another device.
    createId: () => crypto.getRandomValues(new Uint32Array(3)).join('-'),
    locale: getBrowserLocale(),
    links: { openUrl: async url => window.open(url), openSystemSettings: async () => {} },
    camera: createBrowserCamera(files),
    documentPicker,
    files,
    imagePicker,
    images,
    lifecycle,
    network,
    sharing: createBrowserSharing(files),
    ...createBrowserCookingServices(),
  })
  // Tests and the browser console use this to change a stand-in, for example to deny a permission.
  globalThis.previewServices = services
  registerRootComponent(() => <App services={services} />)
}

startPreview()
