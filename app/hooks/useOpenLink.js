import { useAppStore } from '../context/AppStoreContext.js'
import { useServices } from '../context/ServicesContext.js'

/** Returns a function that opens a URL outside the app, and shows the address if that fails. */
export function useOpenLink() {
  const { snackbarStore } = useAppStore()
  const { links } = useServices()
  return url =>
    links.openUrl(url).catch(() => snackbarStore.showMessage(`That link would not open. Try ${url} in a browser.`))
}
