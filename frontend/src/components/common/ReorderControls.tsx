/** Move up, move down and delete buttons for one entry of an ordered list in an editor. */

import type { ReactElement } from 'react';

import IconButton from './IconButton';
import Row from './Row';

interface ReorderControlsProps {
  /** Names the entry in the accessibility labels, such as "step 2". */
  itemLabel: string;
  index: number;
  itemCount: number;
  onMove: (fromIndex: number, toIndex: number) => void;
  onDelete?: (index: number) => void;
}

export default function ReorderControls({
  itemLabel,
  index,
  itemCount,
  onMove,
  onDelete,
}: ReorderControlsProps): ReactElement {
  return (
    <Row gap="none">
      <IconButton
        icon="arrow-up"
        label={`Move ${itemLabel} up`}
        isDisabled={index === 0}
        onPress={() => onMove(index, index - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={`Move ${itemLabel} down`}
        isDisabled={index === itemCount - 1}
        onPress={() => onMove(index, index + 1)}
      />
      {onDelete && (
        <IconButton
          icon="trash-outline"
          tone="error"
          label={`Delete ${itemLabel}`}
          onPress={() => onDelete(index)}
        />
      )}
    </Row>
  );
}
