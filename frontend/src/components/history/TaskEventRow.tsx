/** One entry of a task's timeline: what changed, who did it, and when it was done and received. */

import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ChecklistItem, TaskEvent } from '../../api';
import { createStylesHook } from '../../hooks/createStylesHook';
import { SPACING } from '../../styles/tokens';
import { getEventAppearance } from '../../utils/taskEventTypes';
import AppText from '../common/AppText';
import Column from '../common/Column';
import IconLabel from '../common/IconLabel';
import IconTile from '../common/IconTile';
import Row from '../common/Row';
import { describeFieldChange } from './describeFieldChange';
import type { HistoryFormatters } from './describeFieldChange';

interface TaskEventRowProps {
  event: TaskEvent;
  /** The checklist item that the event concerns, if the task still has it. */
  item: ChecklistItem | undefined;
  formatters: HistoryFormatters;
  isLast: boolean;
}

/** A shorter delay between doing and receiving is ordinary latency, and is not shown. */
const MIN_SHOWN_DELAY_MS = 60_000;

export default function TaskEventRow({
  event,
  item,
  formatters,
  isLast,
}: TaskEventRowProps): ReactElement {
  const styles = useStyles();
  const { title, icon, tone } = getEventAppearance(event);
  const changeLines = event.changes.flatMap((change) =>
    describeFieldChange(change, formatters, item),
  );
  const actorName = event.actorId ? formatters.getMemberName(event.actorId) : 'Automatic';
  const delayMs = Date.parse(event.receivedAt) - Date.parse(event.performedAt);

  return (
    <Row accessible gap="md" align="stretch">
      <Column align="center" gap="xs">
        <IconTile icon={icon} tone={tone} size="small" />
        {!isLast && <View style={styles.connector} />}
      </Column>
      <Column flex={1} gap="xs" style={styles.content}>
        <AppText variant="title">{title}</AppText>
        {changeLines.length > 0 && <AppText>{changeLines.join('\n')}</AppText>}
        {event.note ? <AppText>{`“${event.note}”`}</AppText> : null}
        <AppText variant="caption" tone="secondary">
          {`${actorName} · ${formatters.formatDateTime(event.performedAt)}`}
        </AppText>
        {delayMs >= MIN_SHOWN_DELAY_MS && (
          <IconLabel
            icon="cloud-done-outline"
            label={`Received ${formatters.formatDateTime(event.receivedAt)}`}
          />
        )}
      </Column>
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  connector: { flex: 1, width: 2, marginBottom: -SPACING.sm, backgroundColor: colors.border },
  content: { paddingBottom: SPACING.sm },
}));
