import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useAppStore } from '../../context/AppStoreContext.js'
import { useAnnouncement } from '../../hooks/useAnnouncement.js'
import { getPicksFinishedMessages } from '../../messages/picks.js'
import { ActionButton } from '../core/ActionButton.js'
import { ScreenBody, ScreenFooter } from '../core/Screen.js'
import { StateMessage } from '../core/StateMessage.js'

/** Shown after the user has skipped every pick. */
export const PicksFinished = observer(function PicksFinished({ mood, onRestart }) {
  const messages = getPicksFinishedMessages(mood, useAppStore().moodSessionStore.sassLevel)
  useAnnouncement(messages.title)

  return (
    <>
      <ScreenBody>
        <StateMessage illustration='plate' sideIllustrations={['noodles', 'taco', 'salad']} {...messages} />
      </ScreenBody>
      <ScreenFooter>
        <ActionButton label='Deal again' icon='refresh' onPress={onRestart} />
      </ScreenFooter>
    </>
  )
})

/** Shown if the last recipe that could be picked is deleted or changed while the screen is open. */
export function NothingToPick() {
  const navigation = useNavigation()
  return (
    <>
      <ScreenBody>
        <StateMessage
          illustration='book'
          title='Nothing to pick from'
          description='Like or save a recipe that suits your diet, and I’ll deal it here.'
        />
      </ScreenBody>
      <ScreenFooter>
        <ActionButton label='Go back' onPress={() => navigation.goBack()} />
      </ScreenFooter>
    </>
  )
}
