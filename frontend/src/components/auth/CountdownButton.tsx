/** A button that is disabled, and shows the remaining time, while a countdown runs. */
import type { ComponentProps, ReactElement } from 'react';

import type { Countdown } from '../../hooks/useCountdown';
import Button from '../common/Button';

interface CountdownButtonProps extends ComponentProps<typeof Button> {
  countdown: Countdown;
  /** Precedes the remaining time. Defaults to `label`. */
  waitingLabel?: string;
}

function formatRemainingTime(seconds: number): string {
  return seconds > 60 ? `${Math.ceil(seconds / 60)} min` : `${seconds} s`;
}

export default function CountdownButton({
  countdown: { remainingSeconds },
  label,
  waitingLabel = label,
  isDisabled,
  ...buttonProps
}: CountdownButtonProps): ReactElement {
  const isWaiting = remainingSeconds > 0;
  return (
    <Button
      {...buttonProps}
      label={isWaiting ? `${waitingLabel} in ${formatRemainingTime(remainingSeconds)}` : label}
      isDisabled={isWaiting || isDisabled}
    />
  );
}
