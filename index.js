import AsyncStorage from '@react-native-async-storage/async-storage'
import { registerRootComponent } from 'expo'
import { randomUUID } from 'expo-crypto'
import { App } from './App.js'
import { BackendClient } from './app/api/BackendClient.js'
import { BACKEND_URL } from './app/config/backendUrl.js'
import { alarmSound } from './app/services/alarmSound.js'
import { camera } from './app/services/camera.js'
import { documentPicker } from './app/services/documentPicker.js'
import { files } from './app/services/files.js'
import { haptics } from './app/services/haptics.js'
import { imagePicker } from './app/services/imagePicker.js'
import { images } from './app/services/images.js'
import { keepAwake } from './app/services/keepAwake.js'
import { lifecycle } from './app/services/lifecycle.js'
import { links } from './app/services/links.js'
import { getDeviceLocale } from './app/services/locale.js'
import { network } from './app/services/network.js'
import { notifications } from './app/services/notifications.js'
import { Pager } from './app/services/Pager.js'
import { sharing } from './app/services/sharing.js'
import { speech } from './app/services/speech.js'

const services = {
  backendClient: new BackendClient(BACKEND_URL),
  storage: AsyncStorage,
  createId: randomUUID,
  locale: getDeviceLocale(),
  alarmSound,
  camera,
  documentPicker,
  files,
  haptics,
  imagePicker,
  images,
  keepAwake,
  lifecycle,
  links,
  network,
  notifications,
  Pager,
  sharing,
  speech,
}

registerRootComponent(() => <App services={services} />)
