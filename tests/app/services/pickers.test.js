import { getDocumentAsync } from 'expo-document-picker'
import { getCameraPermissionsAsync } from 'expo-image-picker'
import { documentPicker } from '../../../app/services/documentPicker.js'
import { imagePicker } from '../../../app/services/imagePicker.js'

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 42 })) }))
jest.mock('expo-image-picker', () => ({ getCameraPermissionsAsync: jest.fn() }))

test.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: true }, 'denied'],
  [{ status: 'denied', canAskAgain: false }, 'blocked'],
])('getCameraPermission maps %j to %s', async (response, expectedPermission) => {
  getCameraPermissionsAsync.mockResolvedValue(response)
  expect(await imagePicker.getCameraPermission()).toBe(expectedPermission)
})

test('pickFile measures a file whose provider reports no size', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///a.zip', name: 'a.zip', size: null }] })
  expect(await documentPicker.pickFile()).toEqual({ uri: 'file:///a.zip', name: 'a.zip', size: 42 })
})
