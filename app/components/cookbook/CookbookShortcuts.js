import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import { ROUTES } from '../../navigation/routeNames.js'
import { theme } from '../../style/theme.js'
import { ActionButton } from '../core/ActionButton.js'
import { PickForMeButton } from '../picks/PickForMeButton.js'

/** Links to Pick for me, which starts at `mood`, and to the liked recipes. */
export function CookbookShortcuts({ mood }) {
  const navigation = useNavigation()
  return (
    <View style={styles.row}>
      <PickForMeButton mood={mood} isSmall style={styles.button} />
      <ActionButton
        label='Liked recipes'
        icon='heart-outline'
        variant='secondary'
        isSmall
        onPress={() => navigation.navigate(ROUTES.likedRecipes)}
        style={styles.button}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.md },
  button: { flexGrow: 1, minWidth: '47.5%', paddingHorizontal: theme.spacing.sm },
})
