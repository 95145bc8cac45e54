/** The columns of an import file, an example to share, and why the last file was refused. */
import type { ReactElement } from 'react';

import type { ImportKind } from '../../api';
import { useDevice } from '../../context/DeviceContext';
import { ApiError, hasErrorCode } from '../../services/ApiError';
import { createCsvFile } from '../../utils/exportFiles';
import { showToast } from '../../utils/toast';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Button from '../common/Button';
import ErrorBanner from '../common/ErrorBanner';
import ScrollContent from '../common/ScrollContent';
import SettingsGroup from '../common/SettingsGroup';
import SettingsRow from '../common/SettingsRow';
import { IMPORT_TEXTS } from './importTexts';

interface ImportGuideProps {
  kind: ImportKind;
  error: unknown;
  onRetry: () => void;
}

export default function ImportGuide({ kind, error, onRetry }: ImportGuideProps): ReactElement {
  const { sharing } = useDevice();
  const { introduction, headerMessage, columns, exampleCsv } = IMPORT_TEXTS[kind];
  const isFileInvalid = error instanceof ApiError && error.status === 422;

  function shareExample(): void {
    sharing
      .shareTextFile(createCsvFile(`Example ${kind}`, exampleCsv))
      .catch(() => showToast('error', 'The example could not be shared'));
  }

  return (
    <ScrollContent>
      {hasErrorCode(error, 'CSV_HEADER_MISSING') ? (
        <Banner tone="error" message={headerMessage} />
      ) : (
        <ErrorBanner error={error} onRetry={isFileInvalid ? undefined : onRetry} />
      )}
      <AppText tone="secondary">
        {introduction} A file can have up to 10,000 rows. You see a preview before anything is
        added.
      </AppText>
      <SettingsGroup title="Columns">
        {columns.map((column) => (
          <SettingsRow key={column.title} {...column} />
        ))}
      </SettingsGroup>
      <Button
        variant="outline"
        icon="share-outline"
        label="Get an example file"
        onPress={shareExample}
      />
    </ScrollContent>
  );
}
