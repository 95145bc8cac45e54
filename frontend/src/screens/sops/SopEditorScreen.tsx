/** Creates an SOP, or edits the one named by the route. */

import type { ReactElement } from 'react';

import QueryBoundary from '../../components/common/QueryBoundary';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import Skeleton from '../../components/common/Skeleton';
import SopForm from '../../components/sops/SopForm';
import { useSop } from '../../hooks/useSops';
import type { ScreenProps } from '../../navigation/types';

function ExistingSopForm({ sopId }: { sopId: string }): ReactElement {
  return (
    <QueryBoundary
      query={useSop(sopId)}
      skeleton={<Skeleton shape="field" />}
      notFoundTitle="This SOP was deleted"
    >
      {(sop) => <SopForm sop={sop} />}
    </QueryBoundary>
  );
}

export default function SopEditorScreen({ route }: ScreenProps<'SopEditor'>): ReactElement {
  const sopId = route.params?.sopId;
  return (
    <Screen>
      <ScreenHeader title={sopId ? 'Edit SOP' : 'New SOP'} />
      {sopId ? <ExistingSopForm sopId={sopId} /> : <SopForm />}
    </Screen>
  );
}
