/** A task's SOP in the task detail: it opens the viewer, or Run mode for the assignee. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Task } from '../../api';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRunPosition } from '../../hooks/useRunPosition';
import { useSopContent } from '../../hooks/useSops';
import { MIN_TARGET_SIZE, SPACING } from '../../styles/tokens';
import { formatCount } from '../../utils/formatters';
import { isActionAllowed } from '../../utils/taskRules';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import Column from '../common/Column';
import Icon from '../common/Icon';
import IconTile from '../common/IconTile';
import PressableScale from '../common/PressableScale';

interface TaskSopLinkProps {
  task: Task;
}

function SopLink({ task, sopId }: TaskSopLinkProps & { sopId: string }): ReactElement {
  const navigation = useAppNavigation();
  const { data: content } = useSopContent(sopId, task.sopVersion);
  const [stepId] = useRunPosition(sopId, task.id);
  const canRun = isActionAllowed(task, 'fill');
  const title = content?.title ?? 'SOP';
  const runLabel = stepId ? 'Resume' : 'Run';
  const params = { sopId, taskId: task.id };

  return (
    <Card style={styles.card}>
      <PressableScale
        accessibilityLabel={`Open SOP: ${title}`}
        onPress={() => navigation.navigate('SopViewer', { ...params, version: task.sopVersion })}
        style={styles.link}
      >
        <IconTile icon="footsteps-outline" />
        <Column flex={1} gap="none">
          <AppText variant="title" numberOfLines={2}>
            {title}
          </AppText>
          {content && (
            <AppText
              variant="bodySmall"
              tone="secondary"
            >{`${formatCount(content.steps.length, 'step')} · Version ${content.version}`}</AppText>
          )}
        </Column>
        {!canRun && <Icon name="chevron-forward" size={18} />}
      </PressableScale>
      {canRun && (
        <Button
          variant="secondary"
          size="small"
          icon="play"
          label={runLabel}
          accessibilityLabel={`${runLabel} SOP`}
          onPress={() => navigation.navigate('SopRun', params)}
        />
      )}
    </Card>
  );
}

export default function TaskSopLink({ task }: TaskSopLinkProps): ReactElement | null {
  return task.sopId ? <SopLink task={task} sopId={task.sopId} /> : null;
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TARGET_SIZE,
  },
});
