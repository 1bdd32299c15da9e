import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'

/** Leaves the focused screen once `shouldLeave` is true, for example because its record was deleted. */
export function useGoBackWhen(shouldLeave) {
  const navigation = useNavigation()
  const isFocused = useIsFocused()

  useEffect(() => {
    if (shouldLeave && isFocused) navigation.goBack()
  }, [shouldLeave, isFocused, navigation])
}
