/** What waits for a Manager or an Admin: submitted tasks and open queries. */

import { useState } from 'react';
import type { ReactElement } from 'react';

import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import TopTabs from '../../components/common/TopTabs';
import QueriesTab from '../../components/review/QueriesTab';
import SubmissionsTab from '../../components/review/SubmissionsTab';
import SyncBanner from '../../components/sync/SyncBanner';
import { useOpenTaskQueries } from '../../hooks/useReview';

type ReviewTab = 'submissions' | 'queries';

export default function ReviewScreen(): ReactElement {
  const [tab, setTab] = useState<ReviewTab>('submissions');
  const openTaskQueries = useOpenTaskQueries();
  const queryCount = openTaskQueries.data?.length ?? 0;
  const countSuffix =
    queryCount > 0 ? ` (${queryCount}${openTaskQueries.hasNextPage ? '+' : ''})` : '';

  return (
    <Screen>
      <ScreenHeader title="Review" />
      <SyncBanner />
      <TopTabs<ReviewTab>
        tabs={[
          { value: 'submissions', label: 'Submissions' },
          { value: 'queries', label: `Queries${countSuffix}` },
        ]}
        value={tab}
        onChange={setTab}
      />
      {tab === 'submissions' ? <SubmissionsTab /> : <QueriesTab query={openTaskQueries} />}
    </Screen>
  );
}
