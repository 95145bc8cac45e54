/** What waits for a Manager or an Admin: submitted tasks and open queries. */

import { useState } from 'react';
import type { ReactElement } from 'react';

import type { ReviewScope } from '../../api';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import TopTabs from '../../components/common/TopTabs';
import QueriesTab from '../../components/review/QueriesTab';
import SubmissionsTab from '../../components/review/SubmissionsTab';
import SyncBanner from '../../components/sync/SyncBanner';
import { useOpenTaskQueries, useReviewTasks, useUndecidedTasks } from '../../hooks/useReview';

type ReviewTab = 'submissions' | 'queries';

function formatTabLabel(name: string, loadedCount: number, hasMore: boolean): string {
  return loadedCount === 0 ? name : `${name} (${loadedCount}${hasMore ? '+' : ''})`;
}

export default function ReviewScreen(): ReactElement {
  const [tab, setTab] = useState<ReviewTab>('submissions');
  const [scope, setScope] = useState<ReviewScope>('direct');
  const tasksQuery = useReviewTasks(scope);
  const tasks = useUndecidedTasks(tasksQuery.data ?? []);
  const openTaskQueries = useOpenTaskQueries();

  return (
    <Screen>
      <ScreenHeader title="Review" />
      <SyncBanner />
      <TopTabs<ReviewTab>
        tabs={[
          {
            value: 'submissions',
            label: formatTabLabel('Submissions', tasks.length, tasksQuery.hasNextPage),
          },
          {
            value: 'queries',
            label: formatTabLabel(
              'Queries',
              openTaskQueries.data?.length ?? 0,
              openTaskQueries.hasNextPage,
            ),
          },
        ]}
        value={tab}
        onChange={setTab}
      />
      {tab === 'submissions' ? (
        <SubmissionsTab tasks={tasks} query={tasksQuery} scope={scope} onScopeChange={setScope} />
      ) : (
        <QueriesTab query={openTaskQueries} />
      )}
    </Screen>
  );
}
