import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { ConfirmSheet } from '../components/core/ConfirmSheet.js'
import { ListRow } from '../components/core/ListRow.js'
import { Panel, RowPanel } from '../components/core/Panel.js'
import { Screen, ScreenBody } from '../components/core/Screen.js'
import { ScreenHeader } from '../components/core/ScreenHeader.js'
import { SectionLabel } from '../components/core/SectionLabel.js'
import { SwitchRow } from '../components/core/SwitchRow.js'
import { SassPicker } from '../components/preferences/SassPicker.js'
import { FoodSettings } from '../components/settings/FoodSettings.js'
import { TimerPermissionRows } from '../components/timers/TimerPermissionRows.js'
import { useAppStore } from '../context/AppStoreContext.js'
import { formatDate } from '../messages/dates.js'
import { ROUTES } from '../navigation/routeNames.js'

export const SettingsScreen = observer(function SettingsScreen({ navigation }) {
  const appStore = useAppStore()
  const [isConfirmingErase, setIsConfirmingErase] = useState(false)
  const { preferences } = appStore.preferencesStore
  const { lastExportAt } = appStore.deviceStore.deviceState
  const updatePreferences = changes => appStore.preferencesStore.updatePreferences(changes)

  return (
    <Screen isEdgeToEdge>
      <ScreenHeader title='Settings' />
      <ScreenBody isEdgeToEdge>
        <SectionLabel>Your food</SectionLabel>
        <FoodSettings preferences={preferences} onChange={updatePreferences} />

        <SectionLabel>Sass level</SectionLabel>
        <Panel>
          <SassPicker sass={preferences.sass} onChange={sass => updatePreferences({ sass })} />
        </Panel>

        <SectionLabel>This phone</SectionLabel>
        <RowPanel>
          <SwitchRow
            label='Reduce motion'
            icon='motion-pause-outline'
            isOn={preferences.reduceMotion}
            onChange={reduceMotion => updatePreferences({ reduceMotion })}
          />
          <SwitchRow
            label='Timer sound'
            icon='bell-ring-outline'
            isOn={preferences.timerSoundEnabled}
            onChange={timerSoundEnabled => updatePreferences({ timerSoundEnabled })}
          />
          <TimerPermissionRows />
        </RowPanel>

        <SectionLabel>Your data</SectionLabel>
        <RowPanel>
          <ListRow
            label='Back up and restore'
            description={lastExportAt ? `Last exported on ${formatDate(lastExportAt)}` : 'No backup yet'}
            icon='archive-arrow-down-outline'
            onPress={() => navigation.navigate(ROUTES.backup)}
          />
          <ListRow
            label='What leaves this phone'
            icon='lock-outline'
            onPress={() => navigation.navigate(ROUTES.privacy)}
          />
          <ListRow label='Credits' icon='hand-heart-outline' onPress={() => navigation.navigate(ROUTES.credits)} />
          <ListRow
            label='Erase all data'
            icon='trash-can-outline'
            trailingIcon={null}
            isDestructive
            onPress={() => setIsConfirmingErase(true)}
          />
        </RowPanel>
      </ScreenBody>
      <ConfirmSheet
        isOpen={isConfirmingErase}
        title='Erase all data?'
        description='Your recipes, journal, photos, pantry, shopping list and settings are deleted from this phone. Only a backup can bring them back.'
        confirmLabel='Erase everything'
        cancelLabel='Keep my data'
        onConfirm={() => appStore.eraseAllData()}
        onClose={() => setIsConfirmingErase(false)}
      />
    </Screen>
  )
})
