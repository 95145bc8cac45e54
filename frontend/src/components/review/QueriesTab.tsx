/** The Queries tab of Review. A query opens its task, where it is answered. */

import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { OpenTaskQuery } from '../../api';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMemberLookup } from '../../hooks/useMembers';
import { formatTimeAgo } from '../../utils/formatters';
import AppText from '../common/AppText';
import EmptyState from '../common/EmptyState';
import IconLabel from '../common/IconLabel';
import List from '../common/List';
import ListCard from '../common/ListCard';
import QueryBoundary from '../common/QueryBoundary';

interface QueriesTabProps {
  query: UseInfiniteQueryResult<OpenTaskQuery[]>;
}

function OpenQueryCard({ taskQuery }: { taskQuery: OpenTaskQuery }): ReactElement {
  const navigation = useAppNavigation();
  const raiserName = useMemberLookup().getMemberName(taskQuery.raisedBy);
  return (
    <ListCard
      icon="help-circle-outline"
      tone="warning"
      title={taskQuery.taskTitle}
      subtitle={`${raiserName} · ${formatTimeAgo(taskQuery.createdAt)}`}
      accessibilityLabel={`${taskQuery.taskTitle}, ${raiserName} asks: ${taskQuery.text}`}
      spokenDetail={taskQuery.photoKey ? 'Photo attached' : undefined}
      onPress={() => navigation.navigate('TaskDetail', { taskId: taskQuery.taskId })}
    >
      <AppText numberOfLines={4}>{taskQuery.text}</AppText>
      {taskQuery.photoKey ? <IconLabel icon="image-outline" label="Photo attached" /> : null}
    </ListCard>
  );
}

export default function QueriesTab({ query }: QueriesTabProps): ReactElement {
  return (
    <QueryBoundary query={query}>
      {(taskQueries) => (
        <List
          data={taskQueries}
          keyExtractor={(taskQuery) => taskQuery.id}
          paging={query}
          onRefresh={query.refetch}
          renderItem={({ item }) => <OpenQueryCard taskQuery={item} />}
          ListEmptyComponent={
            <EmptyState
              icon="chatbubbles-outline"
              title="No open queries"
              hint="Questions about the tasks you created appear here."
            />
          }
        />
      )}
    </QueryBoundary>
  );
}
