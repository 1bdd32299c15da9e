import { StyleSheet, View } from 'react-native'
import { AccentContext } from '../../context/AccentContext.js'
import { useOpenLink } from '../../hooks/useOpenLink.js'
import { theme } from '../../style/theme.js'
import { ActionButton } from '../core/ActionButton.js'
import { AppText } from '../core/AppText.js'
import { GlassSheet } from '../core/GlassSheet.js'
import { Illustration } from '../core/Illustration.js'

const HELPLINE_URL = 'https://findahelpline.com'

/** Offers a helpline after a note that speaks of self-harm or an eating disorder. The food arrives behind it. */
export function SupportCard({ isOpen, onClose }) {
  const openLink = useOpenLink()

  return (
    <AccentContext value={theme.moodColors.calm}>
      <GlassSheet isOpen={isOpen} title='That sounds like a lot to carry' onClose={onClose}>
        <View style={styles.message}>
          <Illustration name='heart' size={48} />
          <AppText style={styles.text}>
            You don’t have to deal with it alone. You can find someone to talk to, free and in confidence, at
            findahelpline.com.
          </AppText>
        </View>
        <AppText isMuted>Your recipes will be right here.</AppText>
        <ActionButton role='link' label='Find a helpline' icon='open-in-new' onPress={() => openLink(HELPLINE_URL)} />
        <ActionButton label='Show me the food' variant='secondary' onPress={onClose} />
      </GlassSheet>
    </AccentContext>
  )
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
  text: { flex: 1 },
})
