/** The buttons that share a proof report as a CSV file or a PDF. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ProofReport } from '../../api';
import { useShareProofReport } from '../../hooks/useProof';
import type { ProofReportFilters } from '../../services/proofService';
import Button from '../common/Button';
import Row from '../common/Row';
import ScreenFooter from '../common/ScreenFooter';

interface ProofExportActionsProps {
  filters: ProofReportFilters;
  report: ProofReport;
}

const FORMAT_BUTTONS = [
  { format: 'csv', label: 'Export CSV', variant: 'outline' },
  { format: 'pdf', label: 'Export PDF', variant: 'primary' },
] as const;

export default function ProofExportActions({
  filters,
  report,
}: ProofExportActionsProps): ReactElement {
  const shareMutation = useShareProofReport(filters);
  const busyFormat = shareMutation.isPending ? shareMutation.variables.format : null;

  return (
    <ScreenFooter>
      <Row align="stretch">
        {FORMAT_BUTTONS.map(({ format, ...buttonProps }) => (
          <Button
            key={format}
            {...buttonProps}
            isBusy={busyFormat === format}
            isDisabled={busyFormat !== null}
            onPress={() => shareMutation.mutate({ report, format })}
            style={styles.button}
          />
        ))}
      </Row>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
