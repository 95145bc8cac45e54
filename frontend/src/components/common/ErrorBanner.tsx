/** Shows a failed request inline, in the user's words. Renders nothing without an error. */

import type { ReactElement } from 'react';

import { getErrorMessage } from '../../services/errorMessages';
import Banner from './Banner';

interface ErrorBannerProps {
  error: unknown;
  title?: string;
  onRetry?: () => void;
}

export default function ErrorBanner({
  error,
  title,
  onRetry,
}: ErrorBannerProps): ReactElement | null {
  if (!error) return null;
  return (
    <Banner
      tone="error"
      title={title}
      message={getErrorMessage(error)}
      action={onRetry && { label: 'Try again', onPress: onRetry }}
    />
  );
}
