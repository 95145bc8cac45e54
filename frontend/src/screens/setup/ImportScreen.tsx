/** Imports assets or invites from a CSV file, after a preview. */
import type { ReactElement } from 'react';

import type { ImportReport } from '../../api';
import Button from '../../components/common/Button';
import ErrorBanner from '../../components/common/ErrorBanner';
import IconButton from '../../components/common/IconButton';
import OfflineBanner from '../../components/common/OfflineBanner';
import Screen from '../../components/common/Screen';
import ScreenFooter from '../../components/common/ScreenFooter';
import ScreenHeader from '../../components/common/ScreenHeader';
import Skeleton from '../../components/common/Skeleton';
import StatStrip from '../../components/common/StatStrip';
import ImportGuide from '../../components/setup/ImportGuide';
import ImportPreview from '../../components/setup/ImportPreview';
import { IMPORT_TEXTS } from '../../components/setup/importTexts';
import { useCsvImport } from '../../hooks/useCsvImport';
import type { ScreenProps } from '../../navigation/types';
import { formatCount } from '../../utils/formatters';
import { showToast } from '../../utils/toast';

export default function ImportScreen({ navigation, route }: ScreenProps<'Import'>): ReactElement {
  const { kind } = route.params;
  const { title, recordName, successHint } = IMPORT_TEXTS[kind];
  const { file, pickFile, preview, commit } = useCsvImport(kind);
  const report = preview.data;
  const canImport = file && report?.errorCount === 0 && report.newRowCount > 0;

  function handleImported({ newRowCount }: ImportReport): void {
    // No row is new when the response to an earlier attempt was lost.
    const summary =
      newRowCount > 0 ? `${formatCount(newRowCount, recordName)} imported` : 'Already imported';
    showToast('success', summary, successHint);
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader
        title={title}
        subtitle={file?.fileName}
        actions={
          canImport && (
            <IconButton
              variant="header"
              icon="folder-open-outline"
              label="Choose another file"
              onPress={pickFile}
            />
          )
        }
      >
        {report && (
          <StatStrip
            stats={[
              { label: 'New', value: report.newRowCount },
              { label: 'Skipped', value: report.duplicateRowCount },
              { label: 'To fix', value: report.errorCount },
            ]}
          />
        )}
      </ScreenHeader>
      <OfflineBanner message="Importing needs a connection." />
      {preview.isLoading ? (
        <Skeleton />
      ) : (
        <>
          {report ? (
            <ImportPreview report={report} />
          ) : (
            <ImportGuide kind={kind} error={preview.error} onRetry={() => void preview.refetch()} />
          )}
          <ScreenFooter>
            <ErrorBanner error={commit.error} />
            {canImport ? (
              <Button
                label={`Import ${formatCount(report.newRowCount, recordName)}`}
                isBusy={commit.isPending}
                onPress={() => commit.mutate(file, { onSuccess: handleImported })}
              />
            ) : (
              <Button icon="folder-open-outline" label="Choose a CSV file" onPress={pickFile} />
            )}
          </ScreenFooter>
        </>
      )}
    </Screen>
  );
}
