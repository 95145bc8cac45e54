/** Offers a template at the top of a new task, whose checklist field is below the first screen. */
import { useState, type ReactElement } from 'react';

import type { ChecklistTemplate } from '../../api';
import { useChecklistTemplates } from '../../hooks/useChecklistTemplates';
import Button from '../common/Button';
import TemplatePicker from './TemplatePicker';

interface TemplateShortcutProps {
  hasChecklist: boolean;
  onSelect: (template: ChecklistTemplate) => void;
}

export default function TemplateShortcut({
  hasChecklist,
  onSelect,
}: TemplateShortcutProps): ReactElement {
  const hasTemplates = Boolean(useChecklistTemplates().data?.length);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      {hasTemplates && !hasChecklist && (
        <Button
          variant="secondary"
          size="small"
          icon="copy-outline"
          label="Start from a template"
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      <TemplatePicker
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={onSelect}
      />
    </>
  );
}
