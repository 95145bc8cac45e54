/** The queries raised on a task. */

import type { ReactElement } from 'react';

import type { Task } from '../../api';
import Section from '../common/Section';
import QueryCard from './QueryCard';

interface QueriesSectionProps {
  task: Task;
}

export default function QueriesSection({ task }: QueriesSectionProps): ReactElement | null {
  if (task.queries.length === 0) return null;
  return (
    <Section title="Queries">
      {task.queries.map((query) => (
        <QueryCard key={query.id} task={task} query={query} />
      ))}
    </Section>
  );
}
