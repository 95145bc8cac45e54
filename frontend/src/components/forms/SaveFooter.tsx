/** The footer of a form that calls the API directly: its error, why Save waits offline, and Save. */

import type { ReactElement } from 'react';

import { useHasNetwork } from '../../hooks/useConnection';
import Banner from '../common/Banner';
import ErrorBanner from '../common/ErrorBanner';
import SubmitButton from './SubmitButton';

interface SaveFooterProps {
  label?: string;
  mutation: { error: unknown; isPending: boolean };
}

export default function SaveFooter({ label = 'Save', mutation }: SaveFooterProps): ReactElement {
  const hasNetwork = useHasNetwork();
  return (
    <>
      {hasNetwork ? (
        <ErrorBanner error={mutation.error} />
      ) : (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message="Saving needs a connection. What you entered stays here."
        />
      )}
      <SubmitButton label={label} isBusy={mutation.isPending} isDisabled={!hasNetwork} />
    </>
  );
}
