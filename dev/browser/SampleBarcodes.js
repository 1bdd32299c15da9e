import { Pressable, StyleSheet, View } from 'react-native'
import { AppText } from '../../app/components/core/AppText.js'
import { Icon } from '../../app/components/core/Icon.js'
import { Illustration } from '../../app/components/core/Illustration.js'
import { theme } from '../../app/style/theme.js'

// See the stub product database in docs/development-backend.md.
const SAMPLE_PRODUCTS = [
  { label: 'Carton', illustration: 'milk', code: '036000291452' },
  { label: 'Can', illustration: 'can', code: '04252614' },
  { label: 'Unknown', illustration: 'jar', code: '012345678905' },
]

/** The preview's picture in barcode mode. Tapping a product calls `onBarcode` with its code. */
export function SampleBarcodes({ onBarcode }) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.background]}>
      <View style={styles.products}>
        {SAMPLE_PRODUCTS.map(({ label, illustration, code }) => (
          <Pressable key={code} role='button' aria-label={`Sample barcode: ${label}`} onPress={() => onBarcode(code)}>
            <Illustration name={illustration} size={72} />
            <View style={styles.label}>
              <Icon name='barcode' size={32} color={theme.colors.textOnAccent} />
              <AppText variant='caption' color={theme.colors.textOnAccent}>
                {label}
              </AppText>
            </View>
          </Pressable>
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  background: { backgroundColor: '#3f3b35' },
  products: { height: '80%', flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 12 },
  label: { alignItems: 'center', marginTop: 4, paddingBottom: 4, borderRadius: 6, backgroundColor: theme.colors.text },
})
