import { Asset } from 'expo-asset'
import { keepAwake } from '../../app/services/keepAwake.js'
import { speech } from '../../app/services/speech.js'
import { BrowserPager } from './BrowserPager.js'

const CHIME_SOURCE = require('../../assets/timer.wav')

function playChime() {
  // A browser refuses to play before the first tap on the page.
  new Audio(Asset.fromModule(CHIME_SOURCE).uri).play().catch(error => console.info(`Timer sound skipped: ${error}`))
}

/** The cooking services of the preview. `keepAwake` and `speech` are the real ones, which work in a browser. */
export function createBrowserCookingServices() {
  return { Pager: BrowserPager, keepAwake, speech, alarmSound: { playChime } }
}
