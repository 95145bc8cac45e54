/** The name and items of a checklist template, with Save and Delete. */

import { useSelector } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import * as v from 'valibot';

import type { ChecklistTemplate } from '../../api';
import {
  useDeleteChecklistTemplate,
  useSaveChecklistTemplate,
} from '../../hooks/useChecklistTemplates';
import { useCloseEditor } from '../../hooks/useCloseEditor';
import { CHECKLIST_SCHEMA } from '../../utils/checklistItemForm';
import { createNameSchema } from '../../utils/validation';
import Button from '../common/Button';
import FormContent from '../common/FormContent';
import { createValidationOptions, useAppForm } from '../forms/useAppForm';
import ChecklistEditor from './ChecklistEditor';

interface ChecklistTemplateFormProps {
  template?: ChecklistTemplate;
}

const TEMPLATE_SCHEMA = v.object({
  name: createNameSchema(),
  items: v.pipe(CHECKLIST_SCHEMA, v.nonEmpty('Add at least one item.')),
});

export default function ChecklistTemplateForm({
  template,
}: ChecklistTemplateFormProps): ReactElement {
  const saveMutation = useSaveChecklistTemplate(template?.id);
  const form = useAppForm({
    defaultValues: { name: template?.name ?? '', items: template?.items ?? [] },
    ...createValidationOptions(TEMPLATE_SCHEMA),
    onSubmit: ({ value }) =>
      saveMutation.mutate(value, { onSuccess: () => closeEditor('Template saved') }),
  });
  const closeEditor = useCloseEditor(useSelector(form.store, (state) => !state.isDefaultValue));

  const { confirmDelete, isDeleting } = useDeleteChecklistTemplate(() =>
    closeEditor('Template deleted'),
  );

  return (
    <FormContent
      footer={
        <form.AppForm>
          <form.SaveFooter label="Save template" mutation={saveMutation} />
        </form.AppForm>
      }
    >
      <form.AppField name="name">
        {(field) => <field.TextField label="Name" placeholder="For example, Forklift check" />}
      </form.AppField>
      <form.AppField name="items">
        {(field) => (
          <ChecklistEditor
            value={field.state.value}
            onChange={field.handleChange}
            error={field.state.meta.errors[0]?.message}
            hint={template && 'Tasks that already use this template do not change.'}
          />
        )}
      </form.AppField>
      {template && (
        <Button
          variant="danger"
          icon="trash-outline"
          label="Delete template"
          isBusy={isDeleting}
          onPress={() => confirmDelete(template)}
        />
      )}
    </FormContent>
  );
}
