/** Downloads a KPI report and opens the share sheet. */

import { useMutation } from '@tanstack/react-query';

import { useDevice } from '../context/DeviceContext';
import { getKpiReport, getKpiReportCsv } from '../services/kpiService';
import type { KpiReportParams } from '../services/kpiService';
import { createCsvFile, createFileName } from '../utils/exportFiles';
import { renderKpiReport } from '../utils/kpiReportHtml';
import { useApi } from './useApi';
import type { Mutation } from './useApiMutation';
import { useFormatters } from './useFormatters';
import { useCurrentWorkspace } from './useSession';

interface KpiExport extends KpiReportParams {
  format: 'csv' | 'pdf';
}

export function useExportKpiReport(): Mutation<KpiExport> {
  const api = useApi();
  const { sharing } = useDevice();
  const workspace = useCurrentWorkspace();
  const { formatNumber } = useFormatters();

  return useMutation({
    mutationFn: async ({ format, ...params }) => {
      const title = `KPI report ${params.from} to ${params.to}`;
      if (format === 'csv') {
        return sharing.shareTextFile(createCsvFile(title, await getKpiReportCsv(api, params)));
      }
      const html = renderKpiReport(await getKpiReport(api, params), workspace, formatNumber);
      return sharing.sharePdf({ fileName: createFileName(title, 'pdf'), html });
    },
  });
}
