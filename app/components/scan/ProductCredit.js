import { StyleSheet } from 'react-native'
import { useOpenLink } from '../../hooks/useOpenLink.js'
import { theme } from '../../style/theme.js'
import { Footnote } from '../core/Footnote.js'
import { PressableScale } from '../core/PressableScale.js'

const OPEN_FOOD_FACTS_URL = 'https://world.openfoodfacts.org'
const CREDIT = 'Names from Open Food Facts (ODbL)'

/** The Open Database License requires this credit wherever a product name is shown. */
export function ProductCredit() {
  const openLink = useOpenLink()
  return (
    <PressableScale role='link' aria-label={CREDIT} onPress={() => openLink(OPEN_FOOD_FACTS_URL)} style={styles.link}>
      <Footnote icon='open-in-new'>{CREDIT}</Footnote>
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', minHeight: theme.sizes.touchTarget, marginTop: -theme.spacing.sm },
})
