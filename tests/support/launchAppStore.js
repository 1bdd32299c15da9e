import { AppStore } from '../../app/store/AppStore.js'
import { createFakeServices } from '../../dev/fakes/createFakeServices.js'
import { createFakeStorage } from '../../dev/fakes/createFakeStorage.js'
import { buildStorageEntries } from './storageFixtures.js'

/** Returns fake services whose storage holds `seed`. See `buildStorageEntries`. */
export function createSeededServices(seed) {
  return createFakeServices({ storage: createFakeStorage(buildStorageEntries(seed)) })
}

export async function launchAppStore(services = createSeededServices()) {
  const appStore = new AppStore(services)
  await appStore.loadData()
  return appStore
}

/** Waits for the pending writes, and launches a new store on the same services. */
export async function restartAppStore(appStore) {
  await appStore.database.writeQueue.flushChanges()
  return launchAppStore(appStore.services)
}
