import { observer } from 'mobx-react-lite'
import { ActionButton } from '../components/core/ActionButton.js'
import { Screen, ScreenBody, ScreenFooter } from '../components/core/Screen.js'
import { TabHeader } from '../components/core/ScreenHeader.js'
import { StateMessage } from '../components/core/StateMessage.js'
import { PantryEntryField } from '../components/pantry/PantryEntryField.js'
import { PantrySection } from '../components/pantry/PantrySection.js'
import { ScanTiles } from '../components/pantry/ScanTiles.js'
import { useAppStore } from '../context/AppStoreContext.js'
import { EMPTY_PANTRY_REMARKS } from '../messages/pantry.js'
import { TABS } from '../navigation/routeNames.js'

export const PantryScreen = observer(function PantryScreen({ navigation }) {
  const { moodPickerStore, moodSessionStore, pantryStore } = useAppStore()
  const { groups } = pantryStore

  function cookFromPantry() {
    moodPickerStore.updateChoices({ usePantry: true })
    navigation.navigate(TABS.mood)
  }

  return (
    <Screen>
      <TabHeader title='Pantry' />
      <ScreenBody>
        <ScanTiles />
        <PantryEntryField />
        {groups.map(({ section, items }) => (
          <PantrySection key={section} section={section} items={items} />
        ))}
        {groups.length === 0 && (
          <StateMessage
            illustration='jar'
            sideIllustrations={['onion', 'egg', 'cheese']}
            title='The shelves are bare.'
            remark={EMPTY_PANTRY_REMARKS[moodSessionStore.sassLevel]}
            description='Add food to get recipes that use it.'
          />
        )}
      </ScreenBody>
      {groups.length > 0 && (
        <ScreenFooter>
          <ActionButton label='Cook from what I have' icon='creation' variant='secondary' onPress={cookFromPantry} />
        </ScreenFooter>
      )}
    </Screen>
  )
})
