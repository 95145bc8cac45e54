/** One search result: its title and excerpt with the matches highlighted. */

import type { ReactElement } from 'react';

import AppText from '../common/AppText';
import Card from '../common/Card';
import Column from '../common/Column';
import IconTile from '../common/IconTile';
import Row from '../common/Row';
import TaskStatusBadge from '../tasks/TaskStatusBadge';
import { getStatusAppearance } from '../tasks/taskStatuses';
import HighlightedText from './HighlightedText';
import type { ResultContent } from './useResultContents';

interface SearchResultCardProps {
  content: ResultContent;
  searchText: string;
}

export default function SearchResultCard({
  content: { tile, title, excerpt, details, task, onPress },
  searchText,
}: SearchResultCardProps): ReactElement {
  const caption = details.filter(Boolean).join(' · ');
  const labelParts = [title, task && getStatusAppearance(task).label, excerpt, ...details];

  return (
    <Card onPress={onPress} accessibilityLabel={labelParts.filter(Boolean).join(', ')}>
      <Row gap="md" align={excerpt || caption ? 'flex-start' : 'center'}>
        <IconTile icon={tile.icon} tone={tile.tone} />
        <Column gap="xs" flex={1}>
          <Row align="flex-start">
            <Column flex={1}>
              <AppText variant="title" numberOfLines={2}>
                <HighlightedText text={title} searchText={searchText} />
              </AppText>
            </Column>
            {task && <TaskStatusBadge task={task} />}
          </Row>
          {excerpt ? (
            <AppText variant="bodySmall" numberOfLines={2}>
              <HighlightedText text={excerpt} searchText={searchText} />
            </AppText>
          ) : null}
          {caption ? (
            <AppText variant="caption" tone="secondary" numberOfLines={2}>
              {caption}
            </AppText>
          ) : null}
        </Column>
      </Row>
    </Card>
  );
}
