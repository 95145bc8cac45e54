/** Chooses whose KPIs to export and over which dates, then shares a PDF or a CSV file. */

import { useState } from 'react';
import type { ReactElement } from 'react';

import Banner from '../../components/common/Banner';
import DateRangeField from '../../components/common/DateRangeField';
import ErrorBanner from '../../components/common/ErrorBanner';
import ExportFooter from '../../components/common/ExportFooter';
import OfflineBanner from '../../components/common/OfflineBanner';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScrollContent from '../../components/common/ScrollContent';
import SelectField from '../../components/common/SelectField';
import { useExportKpiReport } from '../../hooks/useExportKpiReport';
import { useMembers } from '../../hooks/useMembers';
import { useCurrentMember } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { getMonthToDate } from '../../utils/dateRanges';

const TEAM_OPTION = { value: 'team', label: 'My team' };

export default function KpiExportScreen({ route }: ScreenProps<'KpiExport'>): ReactElement {
  const currentMember = useCurrentMember();
  const membersQuery = useMembers();
  const exportMutation = useExportKpiReport();
  const [subject, setSubject] = useState(route.params?.memberId ?? TEAM_OPTION.value);
  const [range, setRange] = useState(getMonthToDate);

  const memberOptions = (membersQuery.data ?? [])
    .filter(({ id, isInMyTeam }) => isInMyTeam && id !== currentMember.id)
    .map(({ id, displayName }) => ({ value: id, label: displayName }));
  const selection =
    subject === TEAM_OPTION.value ? { scope: 'team' as const } : { memberId: subject };

  return (
    <Screen>
      <ScreenHeader title="Export report" />
      <OfflineBanner message="You are offline. Exporting needs a connection." />
      <ScrollContent>
        {currentMember.appRole !== 'employee' && (
          <SelectField
            label="Report for"
            icon="people-outline"
            options={[TEAM_OPTION, { value: currentMember.id, label: 'Me' }, ...memberOptions]}
            optionsQuery={membersQuery}
            value={subject}
            onChange={setSubject}
          />
        )}
        <DateRangeField value={range} onChange={setRange} />
        <Banner message="The PDF has a chart and a table for each KPI. The CSV has one row for each approved value, for a spreadsheet." />
        <ErrorBanner error={exportMutation.error} />
      </ScrollContent>
      <ExportFooter
        busyFormat={exportMutation.isPending ? exportMutation.variables.format : null}
        onExport={(format) => exportMutation.mutate({ format, ...selection, ...range })}
      />
    </Screen>
  );
}
