/** The first screen of a signed-out user. */

import type { ReactElement } from 'react';

import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';

export default function SignInScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Stepwell" />
    </Screen>
  );
}
