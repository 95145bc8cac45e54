/** The task editor's checklist: items written for this task, or copied from a template. */

import { useState } from 'react';
import type { ReactElement } from 'react';

import type { ChecklistTemplate } from '../../api';
import { useDevice } from '../../context/DeviceContext';
import type { ChoiceDialog } from '../../device/dialogs';
import type { ChecklistItemDraft } from '../../utils/checklistItemForm';
import { copyItemDefinition } from '../../utils/checklistRules';
import ChecklistEditor from '../checklists/ChecklistEditor';
import { useFieldBinding } from '../forms/formContext';
import TemplatePicker from './TemplatePicker';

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
  const { value: items, onChange, error } = useFieldBinding<ChecklistItemDraft[]>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  async function applyTemplate(template: ChecklistTemplate): Promise<void> {
    const mergeMode = items.length > 0 ? await dialogs.chooseOption(MERGE_DIALOG) : 'append';
    if (!mergeMode) return;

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
      <TemplatePicker
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={(template) => void applyTemplate(template)}
      />
    </>
  );
}
