/** Verifies a phone number and adds it to the account. */
import { useState, type ReactElement } from 'react';

import type { SentCode } from '../../api';
import PhoneCodeForm from '../../components/auth/PhoneCodeForm';
import PhoneNumberForm from '../../components/auth/PhoneNumberForm';
import FormContent from '../../components/common/FormContent';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import { useAddPhone } from '../../hooks/useAccount';
import type { ScreenProps } from '../../navigation/types';
import { showToast } from '../../utils/toast';

export default function AddPhoneScreen({ navigation }: ScreenProps<'AddPhone'>): ReactElement {
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const addMutation = useAddPhone();

  function handleVerified(): void {
    showToast('success', 'Phone number added');
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader title="Add phone number" />
      <FormContent>
        {sentCode === null ? (
          <PhoneNumberForm onCodeSent={setSentCode} />
        ) : (
          <PhoneCodeForm
            sentCode={sentCode}
            verifyMutation={addMutation}
            onVerified={handleVerified}
          />
        )}
      </FormContent>
    </Screen>
  );
}
