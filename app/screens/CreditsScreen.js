import { ListRow } from '../components/core/ListRow.js'
import { RowPanel } from '../components/core/Panel.js'
import { Screen, ScreenBody } from '../components/core/Screen.js'
import { ScreenHeader } from '../components/core/ScreenHeader.js'
import { StateMessage } from '../components/core/StateMessage.js'
import { useOpenLink } from '../hooks/useOpenLink.js'

const CREDITS = [
  {
    label: 'Open Food Facts',
    description: 'Product names, by its contributors. Open Database License.',
    url: 'https://world.openfoodfacts.org',
  },
  {
    label: 'Fluent Emoji',
    description: 'Illustrations, by Microsoft. MIT License.',
    url: 'https://github.com/microsoft/fluentui-emoji',
  },
  {
    label: 'Material Design Icons',
    description: 'Icons, by Pictogrammers. Apache License 2.0.',
    url: 'https://pictogrammers.com/library/mdi/',
  },
  {
    label: 'EB Garamond',
    description: 'Titles, by Georg Duffner and Octavio Pardo. Open Font License.',
    url: 'https://fonts.google.com/specimen/EB+Garamond',
  },
  {
    label: 'Atkinson Hyperlegible',
    description: 'Text, by the Braille Institute. Open Font License.',
    url: 'https://fonts.google.com/specimen/Atkinson+Hyperlegible',
  },
]

export function CreditsScreen() {
  const openLink = useOpenLink()

  return (
    <Screen isEdgeToEdge>
      <ScreenHeader title='Credits' />
      <ScreenBody isEdgeToEdge>
        <StateMessage
          illustration='stew'
          sideIllustrations={['heart', 'herb', 'sparkles']}
          title='Simmer Down'
          remark='Made with other people’s good ingredients.'
        />
        <RowPanel>
          {CREDITS.map(({ label, description, url }) => (
            <ListRow
              key={label}
              role='link'
              label={label}
              description={description}
              trailingIcon='open-in-new'
              onPress={() => openLink(url)}
            />
          ))}
        </RowPanel>
      </ScreenBody>
    </Screen>
  )
}
