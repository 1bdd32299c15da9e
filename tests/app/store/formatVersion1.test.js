// The fixture is what version 1.0.0 stores. Never regenerate it: a later format must migrate it instead.
import { COLLECTION_FORMATS } from '../../../app/store/persistence/format.js'
import { createFakeServices } from '../../../dev/fakes/createFakeServices.js'
import { createFakeStorage } from '../../../dev/fakes/createFakeStorage.js'
import STORED_VALUES from '../../fixtures/store-v1.json'
import { launchAppStore } from '../../support/launchAppStore.js'
import { readStoredRecords } from '../../support/storageFixtures.js'

/** Before the fixture's running timer ends and its suggestions expire. */
const LAUNCH_TIME = Date.parse('2027-01-09T17:00:00.000Z')

const createFixtureStorage = () => createFakeStorage(Object.entries(STORED_VALUES))

beforeAll(() => {
  jest.useFakeTimers({ now: LAUNCH_TIME })
})

test.each(Object.keys(COLLECTION_FORMATS))('the %s of a version 1 store open whole', async collection => {
  const expectedRecords = readStoredRecords(createFixtureStorage(), collection)

  const { database } = await launchAppStore(createFakeServices({ storage: createFixtureStorage() }))

  expect(expectedRecords).not.toEqual([])
  expect(database[collection].records).toMatchObject(expectedRecords)
})
