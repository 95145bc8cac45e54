/** The task editor's checklist: items written for this task, or copied from a template. */

import { useState } from 'react';
import type { ReactElement } from 'react';

import type { ChecklistTemplate } from '../../api';
import { useDevice } from '../../context/DeviceContext';
import type { ChoiceDialog } from '../../device/dialogs';
import { useChecklistTemplates } from '../../hooks/useChecklistTemplates';
import type { ChecklistItemDraft } from '../../utils/checklistItemForm';
import { copyItemDefinition } from '../../utils/checklistRules';
import { formatCount } from '../../utils/formatters';
import ChecklistEditor from '../checklists/ChecklistEditor';
import PickerSheet from '../common/PickerSheet';
import { useFieldBinding } from '../forms/formContext';

interface TaskChecklistFieldProps {
  onTemplateApplied: (template: ChecklistTemplate) => void;
}

const MERGE_DIALOG: ChoiceDialog<'append' | 'replace'> = {
  title: 'This task already has a checklist',
  options: [
    { value: 'append', label: 'Add to it' },
    { value: 'replace', label: 'Replace it', isDestructive: true },
  ],
};

export default function TaskChecklistField({
  onTemplateApplied,
}: TaskChecklistFieldProps): ReactElement {
  const { dialogs } = useDevice();
  const templatesQuery = useChecklistTemplates();
  const templates = templatesQuery.data ?? [];
  const { value: items, onChange, error } = useFieldBinding<ChecklistItemDraft[]>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  async function applyTemplate(templateId: string): Promise<void> {
    const template = templates.find(({ id }) => id === templateId);
    const mergeMode = items.length > 0 ? await dialogs.chooseOption(MERGE_DIALOG) : 'append';
    if (!template || !mergeMode) return;

    const keptItems = mergeMode === 'append' ? items : items.filter((item) => item.isKpiSource);
    onChange([...keptItems, ...template.items.map(copyItemDefinition)]);
    onTemplateApplied(template);
  }

  return (
    <>
      <ChecklistEditor
        value={items}
        onChange={onChange}
        error={error}
        secondaryAction={{
          label: 'Use template',
          icon: 'copy-outline',
          onPress: () => setIsPickerOpen(true),
        }}
      />
      <PickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title="Checklist template"
        options={templates.map((template) => ({
          value: template.id,
          label: template.name,
          description: formatCount(template.items.length, 'item'),
        }))}
        optionsQuery={templatesQuery}
        selectedValues={[]}
        onSelect={(templateId) => void applyTemplate(templateId)}
        emptyText="No templates yet. An Admin can build them."
      />
    </>
  );
}
