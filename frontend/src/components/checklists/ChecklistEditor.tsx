/**
 * Edits the items of a task, template or KPI. It sits in a form's scroll view, where a list cannot
 * be virtualized, so a long checklist is shown one page at a time.
 */

import { useState } from 'react';
import type { ReactElement } from 'react';

import type { ChecklistItemDefinition } from '../../api';
import { moveItem, removeItemAt } from '../../utils/arrays';
import { CHECKLIST_LIMIT_MESSAGE, MAX_CHECKLIST_ITEM_COUNT } from '../../utils/checklistItemForm';
import type { ChecklistItemDraft } from '../../utils/checklistItemForm';
import Button from '../common/Button';
import type { ButtonAction } from '../common/Button';
import Column from '../common/Column';
import FieldFrame from '../common/FieldFrame';
import type { FieldMessages } from '../common/FieldFrame';
import ReorderControls from '../common/ReorderControls';
import Row from '../common/Row';
import Section from '../common/Section';
import SettingsGroup from '../common/SettingsGroup';
import SettingsRow from '../common/SettingsRow';
import TopTabs from '../common/TopTabs';
import ChecklistDefinitionRow from './ChecklistDefinitionRow';
import ChecklistItemSheet from './ChecklistItemSheet';

interface ChecklistEditorProps extends FieldMessages {
  value: readonly ChecklistItemDraft[];
  onChange: (items: ChecklistItemDraft[]) => void;
  /** A second button beside "Add item". */
  secondaryAction?: ButtonAction;
}

interface ItemSheetState {
  isOpen: boolean;
  item: ChecklistItemDraft | null;
  /** Incremented to reset the sheet's form. */
  formKey: number;
}

const PAGE_SIZE = 25;

function createPageTabs(itemCount: number): { value: number; label: string }[] {
  return Array.from({ length: Math.ceil(itemCount / PAGE_SIZE) }, (_value, pageIndex) => {
    const startIndex = pageIndex * PAGE_SIZE;
    return {
      value: startIndex,
      label: `${startIndex + 1}–${Math.min(startIndex + PAGE_SIZE, itemCount)}`,
    };
  });
}

export default function ChecklistEditor({
  value: items,
  onChange,
  secondaryAction,
  hint,
  error,
}: ChecklistEditorProps): ReactElement {
  const [sheet, setSheet] = useState<ItemSheetState>({ isOpen: false, item: null, formKey: 0 });
  const [isReordering, setIsReordering] = useState(false);
  const [visibleIndex, setVisibleIndex] = useState(0);
  const lastIndex = Math.max(items.length - 1, 0);
  const startIndex = Math.floor(Math.min(visibleIndex, lastIndex) / PAGE_SIZE) * PAGE_SIZE;
  const isFull = items.length >= MAX_CHECKLIST_ITEM_COUNT;

  function openSheet(item: ChecklistItemDraft | null): void {
    setSheet({ isOpen: true, item, formKey: sheet.formKey + (item === sheet.item ? 0 : 1) });
  }

  function commitItems(changedItems: ChecklistItemDraft[]): void {
    onChange(changedItems);
    setSheet({ isOpen: false, item: null, formKey: sheet.formKey + 1 });
  }

  function handleSave(definition: ChecklistItemDefinition): void {
    if (sheet.item) {
      commitItems(items.map((item) => (item === sheet.item ? { ...item, ...definition } : item)));
    } else {
      commitItems([...items, definition]);
      setVisibleIndex(items.length);
    }
  }

  function handleMove(fromIndex: number, toIndex: number): void {
    onChange(moveItem(items, fromIndex, toIndex));
    setVisibleIndex(toIndex);
  }

  function renderItem(item: ChecklistItemDraft, index: number): ReactElement {
    if (!isReordering)
      return <ChecklistDefinitionRow key={index} item={item} onPress={() => openSheet(item)} />;
    const controls = (
      <ReorderControls
        itemLabel={item.label}
        index={index}
        itemCount={items.length}
        onMove={handleMove}
        onDelete={item.isKpiSource ? undefined : () => onChange(removeItemAt(items, index))}
      />
    );
    return <SettingsRow key={index} title={item.label} trailing={controls} />;
  }

  const reorderAction = {
    label: isReordering ? 'Done' : 'Reorder',
    onPress: (): void => setIsReordering(!isReordering),
  };

  return (
    <Section
      title="Checklist"
      action={items.length > 1 || isReordering ? reorderAction : undefined}
    >
      {items.length > PAGE_SIZE && (
        <TopTabs
          tabs={createPageTabs(items.length)}
          value={startIndex}
          onChange={setVisibleIndex}
        />
      )}
      {items.length > 0 && (
        <SettingsGroup>
          {items
            .slice(startIndex, startIndex + PAGE_SIZE)
            .map((item, offset) => renderItem(item, startIndex + offset))}
        </SettingsGroup>
      )}
      <FieldFrame error={error} hint={isFull ? CHECKLIST_LIMIT_MESSAGE : hint}>
        <Row gap="md" align="stretch">
          <Column flex={1}>
            <Button
              variant="secondary"
              size="small"
              icon="add"
              label="Add item"
              isDisabled={isFull}
              onPress={() => openSheet(null)}
            />
          </Column>
          {secondaryAction && (
            <Column flex={1}>
              <Button variant="outline" size="small" {...secondaryAction} />
            </Column>
          )}
        </Row>
      </FieldFrame>
      <ChecklistItemSheet
        key={sheet.formKey}
        isOpen={sheet.isOpen}
        item={sheet.item}
        onSave={handleSave}
        onDelete={() => commitItems(items.filter((item) => item !== sheet.item))}
        onClose={() => setSheet({ ...sheet, isOpen: false })}
      />
    </Section>
  );
}
