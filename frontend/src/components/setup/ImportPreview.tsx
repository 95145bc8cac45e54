/** What an import would do: the rows to fix, or else the rows that are added and skipped. */
import type { ReactElement } from 'react';

import type { ImportReport, ImportRow } from '../../api';
import { SPACING } from '../../styles/tokens';
import { formatCount } from '../../utils/formatters';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Banner from '../common/Banner';
import Card from '../common/Card';
import Column from '../common/Column';
import EmptyState from '../common/EmptyState';
import IconLabel from '../common/IconLabel';
import List from '../common/List';
import ListCard from '../common/ListCard';
import { describeImportError } from './importTexts';

interface ImportPreviewProps {
  report: ImportReport;
}

type PreviewRow = ImportReport['errors'][number] | (ImportRow & { isDuplicate?: true });

function listPreviewRows(report: ImportReport): PreviewRow[] {
  if (report.errorCount > 0) return report.errors;
  const duplicateRows = report.duplicateRows.map((row) => ({ ...row, isDuplicate: true as const }));
  // The smaller group holds the exceptions, which are the rows worth checking.
  return report.duplicateRowCount < report.newRowCount
    ? [...duplicateRows, ...report.newRows]
    : [...report.newRows, ...duplicateRows];
}

function renderRow({ item }: { item: PreviewRow }): ReactElement {
  if ('code' in item) {
    return (
      <Card accessible>
        <IconLabel icon="alert-circle-outline" tone="error" label={`Line ${item.line}`} />
        <AppText>{describeImportError(item)}</AppText>
      </Card>
    );
  }
  return (
    <ListCard
      title={item.name}
      subtitle={[`Line ${item.line}`, ...item.details].join(' · ')}
      trailing={
        item.isDuplicate ? (
          <Badge label="Skipped" tone="neutral" />
        ) : (
          <Badge label="New" tone="success" />
        )
      }
    />
  );
}

function ReportNotices({ report }: ImportPreviewProps): ReactElement {
  const { errorCount, newRowCount, duplicateRowCount, ignoredColumns } = report;
  if (errorCount > 0) {
    return (
      <Banner
        tone="error"
        title={`${formatCount(errorCount, 'row')} to fix`}
        message="Nothing is imported until every row is right. Fix the file, then choose it again."
      />
    );
  }
  return (
    <Column>
      <Banner
        tone={newRowCount > 0 ? 'success' : 'info'}
        title={newRowCount > 0 ? 'Ready to import' : 'Nothing new'}
        message={
          duplicateRowCount > 0
            ? 'A name that is already in the workspace, or higher up in the file, is skipped.'
            : 'Every row is new.'
        }
      />
      {ignoredColumns.length > 0 && (
        <Banner tone="warning" message={`Columns left out: ${ignoredColumns.join(', ')}`} />
      )}
    </Column>
  );
}

export default function ImportPreview({ report }: ImportPreviewProps): ReactElement {
  const rowCount = report.errorCount || report.newRowCount + report.duplicateRowCount;
  if (rowCount === 0) {
    return (
      <EmptyState
        icon="document-outline"
        title="This file has no rows"
        hint="Add them below the column names, then choose the file again."
      />
    );
  }

  const rows = listPreviewRows(report);
  return (
    <List
      data={rows}
      keyExtractor={(row) => String(row.line)}
      renderItem={renderRow}
      ListHeaderComponent={<ReportNotices report={report} />}
      ListFooterComponentStyle={{ paddingTop: SPACING.md }}
      ListFooterComponent={
        rowCount > rows.length ? (
          <AppText tone="secondary" align="center">
            and {formatCount(rowCount - rows.length, 'more row')}
          </AppText>
        ) : null
      }
    />
  );
}
