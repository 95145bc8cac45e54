/** An item's label and answer on one line, with its expected range when the reading is flagged. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ChecklistItem } from '../../api';
import { useFormatters } from '../../hooks/useFormatters';
import { formatAnswer, getAnswerTone } from '../../utils/checklistAnswers';
import { isItemFlagged } from '../../utils/checklistRules';
import AppText from '../common/AppText';
import Column from '../common/Column';
import Row from '../common/Row';
import ItemStateIcon from './ItemStateIcon';

interface AnswerLineProps {
  item: ChecklistItem;
  hasIcon?: boolean;
}

export default function AnswerLine({ item, hasIcon = true }: AnswerLineProps): ReactElement {
  const { formatNumber, formatRange } = useFormatters();
  const answer = formatAnswer(item, formatNumber);
  const isAnswerBelow = item.kind === 'text' && answer !== null;
  const missedRange =
    isItemFlagged(item) && formatRange(item.expectedMin, item.expectedMax, item.unit);

  return (
    <Row accessible gap="md">
      {hasIcon && <ItemStateIcon item={item} size={20} />}
      <Column flex={1} gap="none">
        <AppText>{item.label}</AppText>
        {isAnswerBelow && <AppText weight="600">{answer}</AppText>}
        {missedRange ? (
          <AppText variant="caption" tone="error">{`Expected ${missedRange}`}</AppText>
        ) : null}
      </Column>
      {answer === null && (
        <AppText variant="bodySmall" tone="secondary">
          No answer
        </AppText>
      )}
      {answer !== null && !isAnswerBelow && (
        <AppText weight="600" align="right" tone={getAnswerTone(item)} style={styles.answer}>
          {answer}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  answer: { maxWidth: '50%' },
});
