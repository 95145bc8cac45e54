/** The actions of the SOP viewer: confirm that it was read, and start Run mode. */

import type { ReactElement } from 'react';

import type { Sop } from '../../api';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRunPosition } from '../../hooks/useRunPosition';
import { useAcknowledgeSop } from '../../hooks/useSopAcknowledgements';
import Button from '../common/Button';
import ErrorBanner from '../common/ErrorBanner';
import ScreenFooter from '../common/ScreenFooter';

interface SopViewerFooterProps {
  sopId: string;
  taskId: string | undefined;
  /** The SOP, if its version on screen awaits the member's confirmation. */
  pendingSop: Sop | null;
}

export default function SopViewerFooter({
  sopId,
  taskId,
  pendingSop,
}: SopViewerFooterProps): ReactElement {
  const navigation = useAppNavigation();
  const acknowledgeMutation = useAcknowledgeSop();
  const [stepId] = useRunPosition(sopId, taskId);

  return (
    <ScreenFooter>
      {pendingSop && (
        <>
          <ErrorBanner error={acknowledgeMutation.error} />
          <Button
            icon="checkmark-done"
            label="I have read this"
            isBusy={acknowledgeMutation.isPending}
            onPress={() => acknowledgeMutation.mutate(pendingSop)}
          />
        </>
      )}
      <Button
        variant={pendingSop ? 'secondary' : 'primary'}
        icon="play"
        label={stepId ? 'Resume run' : 'Run step by step'}
        onPress={() => navigation.navigate('SopRun', { sopId, taskId })}
      />
    </ScreenFooter>
  );
}
