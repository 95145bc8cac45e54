/** The buttons that share a proof report as a CSV file or a PDF. */

import type { ReactElement } from 'react';

import type { ProofReport } from '../../api';
import { useShareProofReport } from '../../hooks/useProof';
import type { ProofReportFilters } from '../../services/proofService';
import ExportFooter from '../common/ExportFooter';

interface ProofExportActionsProps {
  filters: ProofReportFilters;
  report: ProofReport;
}

export default function ProofExportActions({
  filters,
  report,
}: ProofExportActionsProps): ReactElement {
  const shareMutation = useShareProofReport(filters);
  const busyFormat = shareMutation.isPending ? shareMutation.variables.format : null;

  return (
    <ExportFooter
      busyFormat={busyFormat}
      onExport={(format) => shareMutation.mutate({ report, format })}
    />
  );
}
