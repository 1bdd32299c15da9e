import { createOptions, SKILL_LABELS } from '../../messages/labels.js'
import { SegmentedControl } from '../core/SegmentedControl.js'

export function SkillPicker({ skill, onChange }) {
  return <SegmentedControl label='Skill' options={createOptions(SKILL_LABELS)} value={skill} onChange={onChange} />
}
