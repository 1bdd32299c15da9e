import { StyleSheet, View } from 'react-native'
import { theme } from '../../style/theme.js'
import { AppText } from './AppText.js'

/** A part of a long page under a serif `title`. `accessory` is an element beside the title. */
export function TitledSection({ title, accessory, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <AppText role='heading' variant='title'>
          {title}
        </AppText>
        {accessory}
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: theme.spacing.md, marginTop: theme.spacing.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
})
