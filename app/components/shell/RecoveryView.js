import { theme } from '../../style/theme.js'
import { ActionButton } from '../core/ActionButton.js'
import { Backdrop } from '../core/Backdrop.js'
import { ScreenBody, ScreenContent, ScreenFooter } from '../core/Screen.js'
import { StateMessage } from '../core/StateMessage.js'

/** Replaces the whole app when it cannot run. It depends on no navigator, since that may be what failed. */
export function RecoveryView({ illustration, title, description, actionLabel, onAction }) {
  return (
    <>
      <Backdrop accent={theme.colors.primary} />
      <ScreenContent>
        <ScreenBody>
          <StateMessage
            illustration={illustration}
            sideIllustrations={['fried-egg', 'spoon']}
            title={title}
            description={description}
          />
        </ScreenBody>
        <ScreenFooter>
          {onAction && <ActionButton label={actionLabel} icon='refresh' onPress={onAction} />}
        </ScreenFooter>
      </ScreenContent>
    </>
  )
}
