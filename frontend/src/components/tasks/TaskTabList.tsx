/** The rows of one tab of the Tasks screen, or the empty state that explains why it has none. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useSynchronize } from '../../hooks/useSynchronize';
import { SPACING } from '../../styles/tokens';
import type { TaskListRow } from '../../utils/taskLists';
import List from '../common/List';
import Section from '../common/Section';
import TaskCard from './TaskCard';

interface TaskTabListProps {
  rows: TaskListRow[];
  now: Date;
  /** Scrolls with the rows, to leave them room on a small phone. */
  filterBar: ReactElement | null;
  emptyState: ReactElement | null;
  footer: ReactElement | null;
}

function renderRow({ item: row }: { item: TaskListRow }): ReactElement {
  return typeof row === 'string' ? <Section title={row} /> : <TaskCard task={row} />;
}

function getRowKey(row: TaskListRow): string {
  return typeof row === 'string' ? row : row.id;
}

export default function TaskTabList({
  rows,
  now,
  filterBar,
  emptyState,
  footer,
}: TaskTabListProps): ReactElement {
  const synchronize = useSynchronize();
  return (
    <List
      data={rows}
      // Rows say "Today" and "Tomorrow", so they render again at midnight.
      extraData={now.toDateString()}
      keyExtractor={getRowKey}
      getItemType={(row) => typeof row}
      renderItem={renderRow}
      ListHeaderComponent={filterBar}
      ListHeaderComponentStyle={styles.filterBar}
      ListEmptyComponent={emptyState}
      ListFooterComponent={footer}
      onRefresh={synchronize}
      hasFloatingButton
    />
  );
}

const styles = StyleSheet.create({
  filterBar: { marginTop: -SPACING.sm, paddingBottom: SPACING.sm },
});
