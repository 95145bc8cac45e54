/** One checklist item as a reviewer sees it: the answer, its note and its photo. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ChecklistItem } from '../../api';
import { SPACING } from '../../styles/tokens';
import { getAnswerTone, getNoteLabel } from '../../utils/checklistAnswers';
import AppText from '../common/AppText';
import Card from '../common/Card';
import FieldFrame from '../common/FieldFrame';
import PhotoGallery from '../photos/PhotoGallery';
import AnswerLine from './AnswerLine';

interface ReadOnlyItemRowProps {
  item: ChecklistItem;
}

export default function ReadOnlyItemRow({ item }: ReadOnlyItemRowProps): ReactElement {
  return (
    <Card tone={getAnswerTone(item)} style={styles.card}>
      <AnswerLine item={item} />
      {item.note ? (
        <FieldFrame label={getNoteLabel(item)}>
          <AppText selectable>{item.note}</AppText>
        </FieldFrame>
      ) : null}
      {item.photoKey ? (
        <PhotoGallery
          photos={[{ mediaKey: item.photoKey, source: item.photoSource }]}
          subject={item.label}
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
});
