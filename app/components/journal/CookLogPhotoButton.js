import { useState } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { useAppStore } from '../../context/AppStoreContext.js'
import { useServices } from '../../context/ServicesContext.js'
import { glassStyle, theme } from '../../style/theme.js'
import { Icon } from '../core/Icon.js'
import { MenuSheet } from '../core/MenuSheet.js'
import { PressableScale } from '../core/PressableScale.js'
import { CameraPermissionSheet } from './CameraPermissionSheet.js'

/** Adds, replaces or removes the photo of `cookLog`. */
export function CookLogPhotoButton({ cookLog }) {
  const { journalStore, snackbarStore } = useAppStore()
  const { imagePicker } = useServices()
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const [isPermissionSheetOpen, setIsPermissionSheetOpen] = useState(false)
  const [isCameraBlocked, setIsCameraBlocked] = useState(false)
  const [isAttaching, setIsAttaching] = useState(false)
  const label = cookLog.photoPath ? 'Change the photo' : 'Add a photo'

  async function attachPhoto(source) {
    setIsPermissionSheetOpen(false)
    setIsAttaching(true)
    try {
      await journalStore.attachPhoto(cookLog.id, source)
    } catch {
      snackbarStore.showMessage('The photo could not be added. Try again, or choose another from your library.')
    }
    setIsAttaching(false)
  }

  function handleCameraPermission(permission) {
    if (permission === 'granted') {
      attachPhoto('camera')
    } else {
      setIsCameraBlocked(permission === 'blocked')
      setIsPermissionSheetOpen(true)
    }
  }

  const sourceItems = [
    {
      label: 'Take a photo',
      icon: 'camera-outline',
      onPress: () => imagePicker.getCameraPermission().then(handleCameraPermission),
    },
    { label: 'Choose from library', icon: 'image-outline', onPress: () => attachPhoto('library') },
  ]
  const removeItem = {
    label: 'Remove the photo',
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: () => journalStore.setPhotoPath(cookLog.id, null),
  }

  return (
    <>
      <PressableScale
        aria-label={label}
        aria-busy={isAttaching}
        disabled={isAttaching}
        onPress={() => setIsMenuOpen(true)}
        style={styles.button}
      >
        {isAttaching ? (
          <ActivityIndicator aria-hidden color={theme.colors.text} />
        ) : (
          <Icon name={cookLog.photoPath ? 'image-edit-outline' : 'camera-plus-outline'} size={24} />
        )}
      </PressableScale>
      <MenuSheet
        isOpen={isMenuOpen}
        title={label}
        items={cookLog.photoPath ? [...sourceItems, removeItem] : sourceItems}
        onClose={() => setIsMenuOpen(false)}
      />
      <CameraPermissionSheet
        isOpen={isPermissionSheetOpen}
        isBlocked={isCameraBlocked}
        onRequestPermission={() => imagePicker.requestCameraPermission().then(handleCameraPermission)}
        onChooseFromLibrary={() => attachPhoto('library')}
        onClose={() => setIsPermissionSheetOpen(false)}
      />
    </>
  )
}

const styles = StyleSheet.create({
  button: {
    ...glassStyle,
    alignItems: 'center',
    justifyContent: 'center',
    width: 54,
    maxHeight: 72,
    borderRadius: theme.radius.control,
  },
})
