/** The failed checks that a follow-up task is about, newest first, with their notes and photos. */

import type { ReactElement } from 'react';

import type { FaultReport, Task } from '../../api';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import Byline from '../collaboration/Byline';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Button from '../common/Button';
import Card from '../common/Card';
import Column from '../common/Column';
import Section from '../common/Section';
import PhotoGallery from '../photos/PhotoGallery';

interface FaultReportsSectionProps {
  task: Task;
}

function FaultReportCard({ report }: { report: FaultReport }): ReactElement {
  const navigation = useAppNavigation();
  const { label, reading, note, photoKey, sourceTaskId } = report;
  const badge = report.isWithdrawn ? (
    <Badge icon="arrow-undo-outline" label="Changed since" />
  ) : (
    <Badge icon="warning-outline" tone="error" label={reading ? 'Out of range' : 'Failed'} />
  );
  return (
    <Card>
      <Byline memberId={report.reportedBy} timestamp={report.reportedAt} trailing={badge} />
      <Column gap="xs">
        <AppText variant="title">{reading ? `${label}: ${reading}` : label}</AppText>
        {note ? <AppText selectable>{note}</AppText> : null}
      </Column>
      {photoKey !== null && <PhotoGallery photos={[{ mediaKey: photoKey }]} subject={label} />}
      {sourceTaskId !== null && (
        <Button
          variant="outline"
          size="small"
          label="Open the check"
          onPress={() => navigation.push('TaskDetail', { taskId: sourceTaskId })}
        />
      )}
    </Card>
  );
}

export default function FaultReportsSection({
  task,
}: FaultReportsSectionProps): ReactElement | null {
  if (!task.faultReports) return null;
  return (
    <Section title="What was reported">
      {task.faultReports.map((report) => (
        <FaultReportCard key={report.id} report={report} />
      ))}
    </Section>
  );
}
