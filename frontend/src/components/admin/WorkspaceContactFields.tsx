/** A workspace's name and contact details, for the forms that create and edit one. */
import { EMAIL_INPUT_PROPS, PHONE_INPUT_PROPS } from '../auth/inputProps';
import { withFieldGroup } from '../forms/useAppForm';

interface WorkspaceContactFieldsProps {
  /** Why the server refused the contact phone. */
  phoneError?: string;
}

const DEFAULT_PROPS: WorkspaceContactFieldsProps = {};

export default withFieldGroup({
  defaultValues: { name: '', contactEmail: '', contactPhone: '' },
  props: DEFAULT_PROPS,
  render: function WorkspaceContactFields({ group, phoneError }) {
    return (
      <>
        <group.AppField name="name">
          {(field) => (
            <field.TextField
              label="Workspace name"
              icon="business-outline"
              autoCapitalize="words"
            />
          )}
        </group.AppField>
        <group.AppField name="contactEmail">
          {(field) => <field.TextField {...EMAIL_INPUT_PROPS} label="Contact email" />}
        </group.AppField>
        <group.AppField name="contactPhone">
          {(field) => (
            <field.TextField {...PHONE_INPUT_PROPS} label="Contact phone" error={phoneError} />
          )}
        </group.AppField>
      </>
    );
  },
});
