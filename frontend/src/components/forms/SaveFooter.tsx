/** The footer of a form that calls the API directly: its error, why Save waits offline, and Save. */

import type { ReactElement } from 'react';

import { useIsOnline } from '../../hooks/useConnection';
import Banner from '../common/Banner';
import ErrorBanner from '../common/ErrorBanner';
import SubmitButton from './SubmitButton';

interface SaveFooterProps {
  label?: string;
  mutation: { error: unknown; isPending: boolean };
}

export default function SaveFooter({ label = 'Save', mutation }: SaveFooterProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <>
      {isOnline ? (
        <ErrorBanner error={mutation.error} />
      ) : (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message="Saving needs a connection. What you entered stays here."
        />
      )}
      <SubmitButton label={label} isBusy={mutation.isPending} isDisabled={!isOnline} />
    </>
  );
}
