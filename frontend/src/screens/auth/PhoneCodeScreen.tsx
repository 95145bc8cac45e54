/** The second step of phone sign-in. */
import type { ReactElement } from 'react';

import PhoneCodeForm from '../../components/auth/PhoneCodeForm';
import FormContent from '../../components/common/FormContent';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import { usePhoneSignIn } from '../../hooks/useSignIn';
import type { ScreenProps } from '../../navigation/types';

export default function PhoneCodeScreen({ route }: ScreenProps<'PhoneCode'>): ReactElement {
  const signInMutation = usePhoneSignIn();
  return (
    <Screen>
      <ScreenHeader title="Enter your code" />
      <FormContent>
        <PhoneCodeForm sentCode={route.params} verifyMutation={signInMutation} />
      </FormContent>
    </Screen>
  );
}
