/** Prints the labels of assets to a PDF and opens the share sheet. */
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Asset } from '../api';
import { useDevice } from '../context/DeviceContext';
import { createFileName } from '../utils/exportFiles';
import { renderLabelSheet } from '../utils/labelSheet';
import { showToast } from '../utils/toast';
import { useCurrentWorkspace } from './useSession';

export function useShareLabels(): UseMutationResult<void, Error, readonly Asset[]> {
  const { sharing } = useDevice();
  const { name } = useCurrentWorkspace();
  return useMutation({
    mutationFn: async (assets) =>
      sharing.sharePdf({
        fileName: createFileName(`${name} labels`, 'pdf'),
        html: await renderLabelSheet(assets, name),
      }),
    onError: () => showToast('error', 'Could not make the labels', 'Please try again.'),
  });
}
