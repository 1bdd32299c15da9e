import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { DISH_ILLUSTRATIONS } from '../../../domain/illustrations.js'
import { useServices } from '../../context/ServicesContext.js'
import { createSelectedStyle, theme } from '../../style/theme.js'
import { Footnote } from '../core/Footnote.js'
import { GlassSheet } from '../core/GlassSheet.js'
import { Icon } from '../core/Icon.js'
import { Illustration } from '../core/Illustration.js'
import { PressableScale } from '../core/PressableScale.js'
import { Thumbnail } from '../core/Thumbnail.js'

const formatIllustrationName = name => name.replaceAll('-', ' ')

/** A thumbnail of `illustration` that opens a sheet of every dish illustration. */
export function IllustrationPicker({ illustration, color, hasPhoto, onChange }) {
  const { haptics } = useServices()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  function selectIllustration(name) {
    haptics.playSelection()
    setIsSheetOpen(false)
    onChange(name)
  }

  return (
    <>
      <PressableScale
        aria-label={`Change picture, ${formatIllustrationName(illustration)}`}
        onPress={() => setIsSheetOpen(true)}
      >
        <Thumbnail illustration={illustration} color={color} size={50} />
        <View style={styles.badge}>
          <Icon name='pencil' size={12} color={theme.colors.textOnAccent} />
        </View>
      </PressableScale>
      <GlassSheet isOpen={isSheetOpen} title='Pick a picture' onClose={() => setIsSheetOpen(false)}>
        {hasPhoto && <Footnote icon='camera-outline'>Your photo stays on the cover while you keep it.</Footnote>}
        <View role='radiogroup' aria-label='Picture' style={styles.grid}>
          {DISH_ILLUSTRATIONS.map(name => (
            <PressableScale
              key={name}
              role='radio'
              aria-label={formatIllustrationName(name)}
              aria-checked={name === illustration}
              onPress={() => selectIllustration(name)}
              style={[styles.option, name === illustration && createSelectedStyle(theme.colors.primary)]}
            >
              <Illustration name={name} size={44} />
            </PressableScale>
          ))}
        </View>
      </GlassSheet>
    </>
  )
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: -theme.spacing.xs,
    bottom: -theme.spacing.xs,
    padding: theme.spacing.xs,
    backgroundColor: theme.colors.primary,
    borderRadius: theme.radius.round,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    alignItems: 'center',
    width: '20%',
    paddingVertical: 6,
    borderColor: 'transparent',
    borderRadius: theme.radius.control,
    borderWidth: 1,
  },
})
