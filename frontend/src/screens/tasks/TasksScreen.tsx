/** The home tab: the member's tasks. */

import type { ReactElement } from 'react';

import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';

export default function TasksScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader variant="tab" title="Tasks" />
    </Screen>
  );
}
