import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'
import { convertTemperatures } from '../../../domain/temperatures.js'
import { useAppStore } from '../../context/AppStoreContext.js'
import { formatMinutes } from '../../messages/formatting.js'
import { theme } from '../../style/theme.js'
import { AppText } from '../core/AppText.js'
import { Footnote } from '../core/Footnote.js'
import { RowPanel } from '../core/Panel.js'
import { StepDisc } from '../core/StepDisc.js'

export const StepList = observer(function StepList({ steps }) {
  const { measurementSystem } = useAppStore().preferencesStore.preferences

  return (
    <RowPanel>
      {steps.map(step => (
        <View key={step.id} accessible style={styles.row}>
          <StepDisc number={step.index + 1} />
          <View style={styles.texts}>
            <AppText>{convertTemperatures(step.text, measurementSystem)}</AppText>
            {step.minutes !== null && <Footnote icon='timer-outline'>{formatMinutes(step.minutes)}</Footnote>}
          </View>
        </View>
      ))}
    </RowPanel>
  )
})

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: theme.spacing.md, paddingVertical: theme.spacing.md },
  texts: { flex: 1, gap: theme.spacing.xs, paddingTop: 2 },
})
