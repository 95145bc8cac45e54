/** Sends a code or link again, after enough time for the previous one to arrive. */
import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useCountdown } from '../../hooks/useCountdown';
import { showToast } from '../../utils/toast';
import ErrorBanner from '../common/ErrorBanner';
import CountdownButton from './CountdownButton';

interface ResendButtonProps<Result, Input> {
  label: string;
  mutation: UseMutationResult<Result, Error, Input>;
  input: NoInfer<Input>;
}

const RESEND_DELAY_SECONDS = 30;

export default function ResendButton<Result, Input>({
  label,
  mutation,
  input,
}: ResendButtonProps<Result, Input>): ReactElement {
  const countdown = useCountdown(RESEND_DELAY_SECONDS);

  function handleSent(): void {
    countdown.startCountdown(RESEND_DELAY_SECONDS);
    showToast('success', 'Sent again');
  }

  return (
    <>
      <ErrorBanner error={mutation.error} />
      <CountdownButton
        variant="outline"
        label={label}
        countdown={countdown}
        isBusy={mutation.isPending}
        onPress={() =>
          mutation.mutate(input, { onSuccess: handleSent, onError: countdown.startFromError })
        }
      />
    </>
  );
}
