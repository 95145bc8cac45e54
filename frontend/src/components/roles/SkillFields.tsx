/** The skills in the job role editor, each with the level that the role needs. */

import { describeSkillLevel, SKILL_LEVEL_NAMES } from '../../utils/skillLevels';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import { withForm } from '../forms/useAppForm';
import EntryListSection from './EntryListSection';
import { JOB_ROLE_FORM_OPTIONS } from './jobRoleFormOptions';

const DEFAULT_LEVEL = 3;
const LEVEL_OPTIONS = SKILL_LEVEL_NAMES.map((_name, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

export default withForm({
  ...JOB_ROLE_FORM_OPTIONS,
  render: function SkillFields({ form }) {
    return (
      <form.AppField name="skills" mode="array">
        {(list) => (
          <EntryListSection
            title="Skills"
            emptyHint="What the role takes, from level 1 to 5."
            addLabel="Add skill"
            onAdd={() => list.pushValue({ name: '', level: DEFAULT_LEVEL })}
          >
            {list.state.value.map((_skill, index) => (
              <Card key={index}>
                <form.AppField name={`skills[${index}].name`}>
                  {(field) => (
                    <field.TextField
                      label={`Skill ${index + 1}`}
                      isLabelHidden
                      autoFocus={field.state.value === ''}
                      placeholder="For example, First aid"
                      trailing={
                        <IconButton
                          icon="trash-outline"
                          label={`Remove skill ${index + 1}`}
                          onPress={() => list.removeValue(index)}
                        />
                      }
                    />
                  )}
                </form.AppField>
                <form.AppField name={`skills[${index}].level`}>
                  {(field) => (
                    <field.ChipGroup
                      label={`Level: ${describeSkillLevel(field.state.value)}`}
                      subject={`level of skill ${index + 1}`}
                      options={LEVEL_OPTIONS}
                    />
                  )}
                </form.AppField>
              </Card>
            ))}
          </EntryListSection>
        )}
      </form.AppField>
    );
  },
});
