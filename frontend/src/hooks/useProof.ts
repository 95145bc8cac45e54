/** Reads proof from the server and hands it to the share sheet. */

import { useMutation, useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

import type { ProofReport } from '../api';
import { useDevice } from '../context/DeviceContext';
import { getErrorMessage } from '../services/errorMessages';
import { getProofReport, getProofReportCsv, getTaskProof } from '../services/proofService';
import type { ProofReportFilters } from '../services/proofService';
import { TASK_DERIVED_KEY } from '../sync/cache/queryKeys';
import { createCsvFile, createFileName } from '../utils/exportFiles';
import { renderProofReport } from '../utils/proof/proofReportHtml';
import { renderTaskProof } from '../utils/proof/taskProofHtml';
import { showToast } from '../utils/toast';
import { useApi } from './useApi';
import type { Mutation } from './useApiMutation';
import { useCurrentWorkspace } from './useSession';

interface ReportExport {
  report: ProofReport;
  format: 'pdf' | 'csv';
}

function showExportError(error: Error): void {
  showToast('error', 'Could not export', getErrorMessage(error));
}

export function useProofReport(filters: ProofReportFilters): UseQueryResult<ProofReport> {
  const api = useApi();
  return useQuery({
    queryKey: [...TASK_DERIVED_KEY, 'proofReport', filters],
    queryFn: () => getProofReport(api, filters),
    meta: { isPersisted: false },
  });
}

export function useShareProofReport(filters: ProofReportFilters): Mutation<ReportExport> {
  const api = useApi();
  const { sharing } = useDevice();
  const workspace = useCurrentWorkspace();

  return useMutation({
    mutationFn: async ({ report, format }) => {
      const title = `${report.subjectName} ${report.from} to ${report.to}`;
      if (format === 'csv') {
        await sharing.shareTextFile(createCsvFile(title, await getProofReportCsv(api, filters)));
      } else {
        await sharing.sharePdf({
          fileName: createFileName(title, 'pdf'),
          html: renderProofReport(report, workspace),
        });
      }
    },
    onError: showExportError,
  });
}

export function useShareTaskProof(taskId: string): Mutation<void> {
  const api = useApi();
  const { sharing } = useDevice();
  const workspace = useCurrentWorkspace();

  return useMutation({
    mutationFn: async () => {
      const proof = await getTaskProof(api, taskId);
      const title = `${proof.summary.dueAt.slice(0, 10)} ${proof.summary.title}`;
      await sharing.sharePdf({
        fileName: createFileName(title, 'pdf'),
        html: renderTaskProof(proof, workspace),
      });
    },
    onError: showExportError,
  });
}
