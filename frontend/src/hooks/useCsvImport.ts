/** Picks a CSV file, previews its import and commits it. */
import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { ImportKind, ImportReport } from '../api';
import { useDevice } from '../context/DeviceContext';
import type { PickedDocument } from '../device/documents';
import { hasErrorCode } from '../services/ApiError';
import { commitImport, previewImport } from '../services/importService';
import { showToast } from '../utils/toast';
import { useApi } from './useApi';
import type { Mutation } from './useApiMutation';
import { ASSETS_KEY } from './useAssets';
import { INVITES_KEY } from './useInvites';

interface CsvImport {
  file: PickedDocument | undefined;
  pickFile: () => void;
  preview: UseQueryResult<ImportReport>;
  commit: Mutation<PickedDocument, ImportReport>;
}

const MAX_IMPORT_BYTES = 5 * 1024 * 1024;
const LIST_KEYS = { assets: ASSETS_KEY, invites: INVITES_KEY };

export function useCsvImport(kind: ImportKind): CsvImport {
  const api = useApi();
  const queryClient = useQueryClient();
  const { documents, files } = useDevice();
  // `pickCount` tells a corrected file from the earlier one at the same URI.
  const [file, setFile] = useState<PickedDocument & { pickCount: number }>();

  const preview = useQuery({
    queryKey: ['importPreview', kind, file],
    queryFn: file ? (): Promise<ImportReport> => previewImport(api, files, kind, file) : skipToken,
    // The file is not uploaded again on every reconnect and return to the foreground.
    staleTime: 'static',
    gcTime: 0,
    meta: { isPersisted: false },
  });
  const commit = useMutation({
    mutationFn: (pickedFile: PickedDocument) => commitImport(api, files, kind, pickedFile),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: LIST_KEYS[kind] }),
    onError: (error) => hasErrorCode(error, 'CSV_INVALID_ROWS') && preview.refetch(),
  });

  function handlePicked(pickedFile: PickedDocument | null): void {
    if (!pickedFile) return;
    if (pickedFile.sizeBytes > MAX_IMPORT_BYTES) {
      showToast('error', 'This file is over 5 MB', 'Split it, and import each part.');
      return;
    }
    commit.reset();
    setFile((previousFile) => ({ ...pickedFile, pickCount: (previousFile?.pickCount ?? 0) + 1 }));
  }

  const pick = useMutation({
    mutationFn: () => documents.pickCsvFile(),
    onSuccess: handlePicked,
    onError: () =>
      showToast('error', 'The file could not be opened', 'Save it to this phone, and try again.'),
  });

  function pickFile(): void {
    // The native picker rejects a second call while it is opening.
    if (!pick.isPending) pick.mutate();
  }

  return { file, pickFile, preview, commit };
}
