/** The sheet that picks a checklist template. */
import type { ReactElement } from 'react';

import type { ChecklistTemplate } from '../../api';
import { useChecklistTemplates } from '../../hooks/useChecklistTemplates';
import { formatCount } from '../../utils/formatters';
import PickerSheet from '../common/PickerSheet';

interface TemplatePickerProps {
  isOpen: boolean;
  onClose: () => void;
  onSelect: (template: ChecklistTemplate) => void;
}

export default function TemplatePicker({
  onSelect,
  ...sheetProps
}: TemplatePickerProps): ReactElement {
  const templatesQuery = useChecklistTemplates();
  const templates = templatesQuery.data ?? [];

  function handleSelect(templateId: string): void {
    const template = templates.find(({ id }) => id === templateId);
    if (template) onSelect(template);
  }

  return (
    <PickerSheet
      {...sheetProps}
      title="Checklist template"
      options={templates.map((template) => ({
        value: template.id,
        label: template.name,
        description: formatCount(template.items.length, 'item'),
      }))}
      optionsQuery={templatesQuery}
      selectedValues={[]}
      onSelect={handleSelect}
      emptyText="No templates yet. An Admin can build them."
    />
  );
}
