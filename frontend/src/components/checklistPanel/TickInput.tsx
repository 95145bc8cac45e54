/** A tick item. The whole card is the checkbox. */

import type { ReactElement } from 'react';

import { useDevice } from '../../context/DeviceContext';
import { isItemBlockingSubmit } from '../../utils/checklistRules';
import Card from '../common/Card';
import ItemHeading from './ItemHeading';
import type { ItemInputProps } from './itemInputProps';

export default function TickInput({ item, answers }: ItemInputProps): ReactElement {
  const { haptics } = useDevice();

  function toggleTick(): void {
    haptics.trigger('light');
    void answers.saveAnswer(item.id, { checked: !item.checked });
  }

  return (
    <Card
      accessibilityRole="checkbox"
      accessibilityLabel={item.label}
      accessibilityHint={item.required ? 'Required' : undefined}
      aria-checked={item.checked}
      tone={isItemBlockingSubmit(item) ? 'warning' : undefined}
      onPress={toggleTick}
    >
      <ItemHeading item={item} />
    </Card>
  );
}
