/** Asks for the code sent to a phone, and submits it as soon as it is complete. */
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { PhoneCodeInput, SentCode } from '../../api';
import type { Mutation } from '../../hooks/useApiMutation';
import { useCountdown } from '../../hooks/useCountdown';
import { useSendPhoneCode } from '../../hooks/useSignIn';
import { getErrorMessage } from '../../services/errorMessages';
import { SPACING, TYPOGRAPHY } from '../../styles/tokens';
import { normalizeDigits } from '../../utils/decimal';
import AppText from '../common/AppText';
import Column from '../common/Column';
import TextField from '../common/TextField';
import CountdownButton from './CountdownButton';
import ResendButton from './ResendButton';

interface PhoneCodeFormProps {
  sentCode: SentCode;
  verifyMutation: Mutation<PhoneCodeInput>;
  onVerified?: () => void;
}

const CODE_LENGTH = 6;

export default function PhoneCodeForm({
  sentCode: { phone, formattedPhone },
  verifyMutation,
  onVerified,
}: PhoneCodeFormProps): ReactElement {
  const [code, setCode] = useState('');
  const cooldown = useCountdown();
  const resendMutation = useSendPhoneCode();

  function verifyCode(completeCode: string): void {
    verifyMutation.mutate(
      { phone, code: completeCode },
      { onSuccess: onVerified, onError: cooldown.startFromError },
    );
  }

  function handleChangeText(text: string): void {
    const digits = normalizeDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (digits === code || verifyMutation.isPending) return;
    setCode(digits);
    verifyMutation.reset();
    if (digits.length === CODE_LENGTH && cooldown.remainingSeconds === 0) verifyCode(digits);
  }

  return (
    <>
      <Column gap="xs">
        <AppText tone="secondary">We sent a text message to</AppText>
        <AppText variant="heading">{formattedPhone}</AppText>
      </Column>
      <TextField
        label="6-digit code"
        hint="The code works for 10 minutes."
        value={code}
        onChangeText={handleChangeText}
        error={verifyMutation.error ? getErrorMessage(verifyMutation.error) : undefined}
        inputMode="numeric"
        autoComplete="sms-otp"
        textContentType="oneTimeCode"
        autoFocus
        style={styles.code}
      />
      <CountdownButton
        label="Continue"
        waitingLabel="Try again"
        countdown={cooldown}
        isBusy={verifyMutation.isPending}
        isDisabled={code.length < CODE_LENGTH}
        onPress={() => verifyCode(code)}
      />
      <ResendButton label="Send a new code" mutation={resendMutation} input={{ phone }} />
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    fontSize: TYPOGRAPHY.display.fontSize,
    fontWeight: '600',
    letterSpacing: SPACING.md,
    textAlign: 'center',
  },
});
