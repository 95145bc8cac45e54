/** Where an Admin arranges the playbook's sections and pages. */

import type { ReactElement } from 'react';

import QueryBoundary from '../../components/common/QueryBoundary';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import PlaybookOutlineForm from '../../components/playbook/PlaybookOutlineForm';
import { usePlaybookPages } from '../../hooks/usePlaybook';

export default function PlaybookOutlineScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Arrange playbook" subtitle="Rename sections and set the order" />
      <QueryBoundary query={usePlaybookPages()}>
        {(pages) => <PlaybookOutlineForm pages={pages} />}
      </QueryBoundary>
    </Screen>
  );
}
