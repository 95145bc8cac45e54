/** The sheet that defines one checklist item. Its form outlives a dismissal. */

import { useSelector } from '@tanstack/react-form';
import type { ReactElement } from 'react';

import type { ChecklistItemDefinition } from '../../api';
import {
  buildItemDefinition,
  CHECKLIST_ITEM_SCHEMA,
  createItemFormValues,
  NEW_CHECKLIST_ITEM,
} from '../../utils/checklistItemForm';
import type { ChecklistItemDraft } from '../../utils/checklistItemForm';
import Button from '../common/Button';
import Column from '../common/Column';
import Row from '../common/Row';
import SettingsGroup from '../common/SettingsGroup';
import Sheet from '../common/Sheet';
import { createValidationOptions, useAppForm } from '../forms/useAppForm';
import { CHECKLIST_ITEM_KINDS } from './checklistItemKinds';
import NumberItemFields from './NumberItemFields';

interface ChecklistItemSheetProps {
  isOpen: boolean;
  /** Null for a new item. */
  item: ChecklistItemDraft | null;
  onSave: (definition: ChecklistItemDefinition) => void;
  onDelete: () => void;
  onClose: () => void;
}

const KIND_OPTIONS = Object.values(CHECKLIST_ITEM_KINDS);

export default function ChecklistItemSheet({
  isOpen,
  item,
  onSave,
  onDelete,
  onClose,
}: ChecklistItemSheetProps): ReactElement {
  const form = useAppForm({
    defaultValues: createItemFormValues(item ?? NEW_CHECKLIST_ITEM),
    ...createValidationOptions(CHECKLIST_ITEM_SCHEMA),
    onSubmit: ({ value }) => onSave(buildItemDefinition(value)),
  });
  const kind = useSelector(form.store, (state) => state.values.kind);
  const isKpiSource = item?.isKpiSource ?? false;
  const kindHint = isKpiSource
    ? 'This number is the value of the KPI.'
    : CHECKLIST_ITEM_KINDS[kind].hint;

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={item ? 'Edit item' : 'New item'}>
      <form.AppField name="label">
        {(field) => (
          <field.TextField label="What to check" placeholder="For example, Tyres are undamaged" />
        )}
      </form.AppField>
      <form.AppField name="kind">
        {(field) => (
          <field.ChipGroup
            label="Answer"
            options={KIND_OPTIONS}
            hint={kindHint}
            isDisabled={isKpiSource}
          />
        )}
      </form.AppField>
      {kind === 'number' && <NumberItemFields form={form} />}
      {kind === 'choice' && (
        <form.AppField name="optionsText">
          {(field) => <field.TextField label="Options" hint="One on each line." multiline />}
        </form.AppField>
      )}
      <SettingsGroup>
        <form.AppField name="required">
          {(field) => (
            <field.SwitchRow
              title="Required"
              subtitle="Must be filled before Submit"
              isDisabled={isKpiSource}
            />
          )}
        </form.AppField>
      </SettingsGroup>
      <Row gap="md">
        {item && !isKpiSource && (
          <Button
            variant="danger"
            label="Delete"
            accessibilityLabel="Delete item"
            onPress={onDelete}
          />
        )}
        <Column flex={1}>
          <form.AppForm>
            <form.SubmitButton label="Save item" />
          </form.AppForm>
        </Column>
      </Row>
    </Sheet>
  );
}
