/** A submission in the review queue: who submitted what and when, its values, and a checkbox. */

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReviewTask } from '../../api';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAssetLookup } from '../../hooks/useAssets';
import { useFormatters } from '../../hooks/useFormatters';
import { useMemberLookup } from '../../hooks/useMembers';
import { useReportedPeriod } from '../../hooks/useReportedPeriod';
import type { Tone } from '../../styles/theme';
import { SPACING } from '../../styles/tokens';
import { formatAnswer } from '../../utils/checklistAnswers';
import { formatCount } from '../../utils/formatters';
import { canBulkApprove, isSubmittedLate } from '../../utils/submissions';
import AnswerLine from '../checklistPanel/AnswerLine';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Card from '../common/Card';
import Column from '../common/Column';
import Icon from '../common/Icon';
import PressableScale from '../common/PressableScale';
import Row from '../common/Row';

interface ReviewTaskCardProps {
  task: ReviewTask;
  isSelected: boolean;
  onToggle: () => void;
}

function getBadges(task: ReviewTask): { label: string; tone: Tone }[] {
  const badges = [
    { label: 'Not done', tone: 'violet', isShown: task.isNotDone },
    {
      label: `${task.flaggedItemCount} flagged`,
      tone: 'error',
      isShown: task.flaggedItemCount > 0,
    },
    { label: 'Late', tone: 'warning', isShown: !task.isNotDone && isSubmittedLate(task) },
  ] as const;
  return badges.filter((badge) => badge.isShown);
}

function SelectionControl({
  task,
  isSelected,
  onToggle,
  label,
}: ReviewTaskCardProps & { label: string }): ReactElement {
  if (!canBulkApprove(task)) {
    return (
      <View style={styles.selection}>
        {task.isNotDone ? (
          <Icon name="remove-circle" tone="warning" size={24} />
        ) : (
          <Icon name="flag" tone="error" size={24} />
        )}
      </View>
    );
  }
  return (
    <PressableScale
      accessibilityRole="checkbox"
      accessibilityLabel={label}
      aria-checked={isSelected}
      onPress={onToggle}
      style={styles.selection}
    >
      <Icon
        name={isSelected ? 'checkbox' : 'square-outline'}
        tone={isSelected ? 'accent' : 'secondary'}
        size={24}
      />
    </PressableScale>
  );
}

export default function ReviewTaskCard({
  task,
  isSelected,
  onToggle,
}: ReviewTaskCardProps): ReactElement {
  const navigation = useAppNavigation();
  const { formatDateTime, formatNumber } = useFormatters();
  const findAsset = useAssetLookup();
  const assigneeName = useMemberLookup().getMemberName(task.assigneeId);
  const reportedPeriod = useReportedPeriod(task);
  const title = [task.title, reportedPeriod].filter(Boolean).join(' ');
  const names = [findAsset(task.assetId)?.name, assigneeName].filter(Boolean);
  const byline = [...names, formatDateTime(task.submittedAt ?? task.dueAt)].join(' · ');
  const badges = getBadges(task);
  const hiddenValueCount = task.valueCount - task.values.length;
  const valueLabels = task.values.map((item) =>
    [item.label, formatAnswer(item, formatNumber)].join(' '),
  );

  return (
    <Card tone={isSelected ? 'accent' : undefined} style={styles.card}>
      <SelectionControl
        task={task}
        label={`Select ${title}, ${names.join(', ')}`}
        isSelected={isSelected}
        onToggle={onToggle}
      />
      <PressableScale
        accessibilityLabel={[
          title,
          byline,
          ...badges.map(({ label }) => label),
          ...valueLabels,
        ].join(', ')}
        accessibilityHint={task.noteExcerpt ?? undefined}
        onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
        style={styles.content}
      >
        <Row align="flex-start">
          <Column flex={1} gap="none">
            <AppText variant="title">{title}</AppText>
            <AppText variant="bodySmall" tone="secondary">
              {byline}
            </AppText>
          </Column>
          <Column gap="xs" align="flex-end">
            {badges.map(({ label, tone }) => (
              <Badge key={label} label={label} tone={tone} />
            ))}
          </Column>
        </Row>
        {task.values.map((item) => (
          <AnswerLine key={item.id} item={item} hasIcon={false} />
        ))}
        {hiddenValueCount > 0 && (
          <AppText variant="caption" tone="secondary">
            {formatCount(hiddenValueCount, 'more value')}
          </AppText>
        )}
        {task.noteExcerpt ? (
          <AppText variant="bodySmall" tone="secondary" numberOfLines={3}>
            {`“${task.noteExcerpt}”`}
          </AppText>
        ) : null}
      </PressableScale>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 0 },
  selection: { width: 52, alignItems: 'center', paddingTop: SPACING.lg },
  content: { flex: 1, gap: SPACING.sm, paddingVertical: SPACING.lg, paddingRight: SPACING.lg },
});
