import { createOptions, SASS_LABELS } from '../../messages/labels.js'
import { SASS_SAMPLES } from '../../messages/sass.js'
import { AppText } from '../core/AppText.js'
import { SegmentedControl } from '../core/SegmentedControl.js'

export function SassPicker({ sass, onChange }) {
  return (
    <>
      <SegmentedControl label='Sass level' options={createOptions(SASS_LABELS)} value={sass} onChange={onChange} />
      <AppText variant='quote' isCentered>
        {SASS_SAMPLES[sass]}
      </AppText>
    </>
  )
}
