/** Creates a playbook page, or edits the one named by the route. */

import type { ReactElement } from 'react';

import QueryBoundary from '../../components/common/QueryBoundary';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import Skeleton from '../../components/common/Skeleton';
import PlaybookPageForm from '../../components/playbook/PlaybookPageForm';
import { usePlaybookPage } from '../../hooks/usePlaybook';
import type { ScreenProps } from '../../navigation/types';

function ExistingPageForm({ pageId }: { pageId: string }): ReactElement {
  return (
    <QueryBoundary
      query={usePlaybookPage(pageId)}
      skeleton={<Skeleton shape="field" />}
      notFoundTitle="This page was deleted"
    >
      {(page) => <PlaybookPageForm page={page} />}
    </QueryBoundary>
  );
}

export default function PlaybookEditorScreen({
  route,
}: ScreenProps<'PlaybookEditor'>): ReactElement {
  const pageId = route.params?.pageId;
  return (
    <Screen>
      <ScreenHeader title={pageId ? 'Edit page' : 'New page'} />
      {pageId ? <ExistingPageForm pageId={pageId} /> : <PlaybookPageForm />}
    </Screen>
  );
}
