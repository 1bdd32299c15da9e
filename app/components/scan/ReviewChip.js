import { StyleSheet, View } from 'react-native'
import { getIngredientIllustration } from '../../../domain/ingredientCatalog.js'
import { theme } from '../../style/theme.js'
import { AppText } from '../core/AppText.js'
import { getControlAppearance } from '../core/controlAppearance.js'
import { Icon } from '../core/Icon.js'
import { Illustration } from '../core/Illustration.js'
import { PressableScale } from '../core/PressableScale.js'

/** A chip with two controls: its name edits it and its cross removes it. */
export function ReviewChip({ name, isEdited, onEdit, onRemove }) {
  const { containerStyle, contentColor } = getControlAppearance(isEdited ? 'primary' : 'selected', theme.colors.primary)

  return (
    <View style={styles.chip}>
      <View style={[styles.background, containerStyle]} />
      <PressableScale aria-label={`Edit ${name}`} onPress={onEdit} style={styles.editButton}>
        <Illustration name={getIngredientIllustration(name)} size={20} />
        <AppText variant='small' isBold color={contentColor} style={styles.name}>
          {name}
        </AppText>
      </PressableScale>
      <PressableScale aria-label={`Remove ${name}`} onPress={onRemove} style={styles.removeButton}>
        <Icon name='close' size={16} color={contentColor} />
      </PressableScale>
    </View>
  )
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row', maxWidth: '100%', minHeight: theme.sizes.touchTarget },
  // The inset is the gap between chips, which both controls include in their touch targets.
  background: {
    position: 'absolute',
    top: theme.spacing.xs,
    right: theme.spacing.sm,
    bottom: theme.spacing.xs,
    left: 0,
    borderRadius: 18,
  },
  editButton: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.xs,
    paddingLeft: theme.spacing.sm,
    paddingVertical: theme.spacing.sm,
  },
  name: { flexShrink: 1 },
  removeButton: { justifyContent: 'center', width: theme.sizes.touchTarget, paddingLeft: theme.spacing.sm },
})
