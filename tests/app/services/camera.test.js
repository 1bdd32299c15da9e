import { fireEvent, render, screen } from '@testing-library/react-native'
import { Camera } from 'expo-camera'
import { createRef } from 'react'
import { camera } from '../../../app/services/camera.js'

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}))

const { Viewfinder } = camera

describe.each([
  ['getPermission', Camera.getCameraPermissionsAsync],
  ['requestPermission', Camera.requestCameraPermissionsAsync],
])('%s', (methodName, nativeMethod) => {
  test.each([
    { status: 'undetermined', canAskAgain: true, expected: 'undetermined' },
    { status: 'granted', canAskAgain: true, expected: 'granted' },
    { status: 'denied', canAskAgain: true, expected: 'denied' },
    { status: 'denied', canAskAgain: false, expected: 'blocked' },
  ])('is $expected for status $status and canAskAgain $canAskAgain', async ({ expected, ...response }) => {
    nativeMethod.mockResolvedValue(response)

    expect(await camera[methodName]()).toBe(expected)
  })
})

describe('Viewfinder', () => {
  test('capturePhoto resolves to the URI of the picture', async () => {
    const ref = createRef()
    const takePictureAsync = async () => ({ uri: 'file:///cache/Camera/1.jpg', width: 3000, height: 4000 })
    render(<Viewfinder ref={ref} />, { createNodeMock: () => ({ takePictureAsync }) })

    expect(await ref.current.capturePhoto()).toBe('file:///cache/Camera/1.jpg')
  })

  test('calls onBarcode with the digits of a scanned barcode', () => {
    const onBarcode = jest.fn()
    render(<Viewfinder onBarcode={onBarcode} />)

    fireEvent(screen.root, 'barcodeScanned', { type: 'ean13', data: '036000291452' })

    expect(onBarcode).toHaveBeenCalledWith('036000291452')
  })

  test('leaves the scanner off without onBarcode', () => {
    render(<Viewfinder />)

    expect(screen.root.props.onBarcodeScanned).toBeUndefined()
  })
})
