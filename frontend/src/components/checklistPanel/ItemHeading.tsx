/** The label of an editable checklist item, with whether it is filled or still required. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ChecklistItem } from '../../api';
import { getAnswerTone } from '../../utils/checklistAnswers';
import { isItemBlockingSubmit, isNoteMissing } from '../../utils/checklistRules';
import AppText from '../common/AppText';
import Row from '../common/Row';
import ItemStateIcon from './ItemStateIcon';

interface ItemHeadingProps {
  item: ChecklistItem;
}

export default function ItemHeading({ item }: ItemHeadingProps): ReactElement {
  const isBlocking = isItemBlockingSubmit(item);
  return (
    <Row gap="md">
      <ItemStateIcon item={item} size={26} />
      <AppText variant="bodyLarge" weight="500" style={styles.label}>
        {item.label}
      </AppText>
      {/* The hidden marker keeps its width, so that a tick never reflows the rows below. */}
      {(isBlocking || item.required) && (
        <AppText
          variant="caption"
          weight="600"
          tone={getAnswerTone(item) ?? 'warning'}
          aria-hidden={!isBlocking}
          style={!isBlocking && styles.hidden}
        >
          {isNoteMissing(item) ? 'Needs a note' : 'Required'}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  hidden: { opacity: 0 },
});
