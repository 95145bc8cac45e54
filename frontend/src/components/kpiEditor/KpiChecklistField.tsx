/** The checklist of a KPI's report, and the choice of the number that becomes the KPI's value. */

import { useMemo } from 'react';
import type { ReactElement } from 'react';

import type { ChecklistItemDraft } from '../../utils/checklistItemForm';
import { applySourceDefaults, removeSourceDefaults } from '../../utils/kpiForm';
import ChecklistEditor from '../checklists/ChecklistEditor';
import SelectField from '../common/SelectField';
import { useFieldBinding } from '../forms/formContext';

interface KpiChecklistFieldProps {
  name: string;
  unit: string;
}

export default function KpiChecklistField({ name, unit }: KpiChecklistFieldProps): ReactElement {
  const { value, onChange, error } = useFieldBinding<ChecklistItemDraft[]>();
  // ChecklistEditor tracks the item being edited by identity.
  const items = useMemo(
    () => applySourceDefaults({ name, unit, checklistItems: value }),
    [name, unit, value],
  );
  const sourceOptions = items.flatMap(({ kind, label }, index) =>
    kind === 'number' ? { value: index, label } : [],
  );

  function handleChange(checklistItems: ChecklistItemDraft[]): void {
    onChange(removeSourceDefaults({ name, unit, checklistItems }));
  }

  function handleSourceChange(sourceIndex: number): void {
    handleChange(
      items.map((item, index) => {
        const isKpiSource = index === sourceIndex;
        return { ...item, isKpiSource, required: isKpiSource || item.required };
      }),
    );
  }

  return (
    <>
      <ChecklistEditor
        value={items}
        onChange={handleChange}
        error={error}
        hint="What people fill in on each report. Add a photo item to ask for proof."
      />
      {sourceOptions.length > 1 && (
        <SelectField
          label="KPI value comes from"
          options={sourceOptions}
          value={items.findIndex((item) => item.isKpiSource)}
          onChange={handleSourceChange}
        />
      )}
    </>
  );
}
