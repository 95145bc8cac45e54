/** The actions of the SOP viewer: confirm that it was read, and start Run mode. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Sop } from '../../api';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRunPosition } from '../../hooks/useRunPosition';
import { useAcknowledgeSop } from '../../hooks/useSopAcknowledgements';
import Button from '../common/Button';
import ErrorBanner from '../common/ErrorBanner';
import Row from '../common/Row';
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
  const runLabel = stepId ? 'Resume run' : 'Run step by step';

  return (
    <ScreenFooter>
      {pendingSop && <ErrorBanner error={acknowledgeMutation.error} />}
      <Row wrap>
        <Button
          variant={pendingSop ? 'secondary' : 'primary'}
          icon="play"
          label={pendingSop ? 'Run' : runLabel}
          accessibilityLabel={runLabel}
          onPress={() => navigation.navigate('SopRun', { sopId, taskId })}
          style={styles.button}
        />
        {pendingSop && (
          <Button
            icon="checkmark-done"
            label="I have read this"
            isBusy={acknowledgeMutation.isPending}
            onPress={() => acknowledgeMutation.mutate(pendingSop)}
            style={styles.button}
          />
        )}
      </Row>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
