/** One item of a checklist definition: its label, and its kind and rules in words. */

import type { ReactElement } from 'react';

import type { ChecklistItemDefinition } from '../../api';
import { useFormatters } from '../../hooks/useFormatters';
import SettingsRow from '../common/SettingsRow';
import { CHECKLIST_ITEM_KINDS } from './checklistItemKinds';

interface ChecklistDefinitionRowProps {
  item: ChecklistItemDefinition;
  onPress?: () => void;
}

export default function ChecklistDefinitionRow({
  item,
  onPress,
}: ChecklistDefinitionRowProps): ReactElement {
  const { formatRange } = useFormatters();
  const { label: kindLabel, icon } = CHECKLIST_ITEM_KINDS[item.kind];
  const expectedRange = formatRange(item.expectedMin, item.expectedMax, item.unit);
  const details = [
    kindLabel,
    expectedRange
      ? `Expected ${expectedRange}`
      : (formatRange(item.min, item.max, item.unit) ?? item.unit),
    item.options.length > 0 && `${item.options.length} options`,
    item.required ? 'Required' : 'Optional',
  ];
  return (
    <SettingsRow
      icon={icon}
      title={item.label}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  );
}
