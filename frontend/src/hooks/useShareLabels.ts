/** Prints the labels of assets to a PDF and opens the share sheet. */
import { useMutation } from '@tanstack/react-query';

import type { Asset } from '../api';
import { useDevice } from '../context/DeviceContext';
import { createFileName } from '../utils/exportFiles';
import { renderLabelSheet } from '../utils/labelSheet';
import { showToast } from '../utils/toast';
import type { Mutation } from './useApiMutation';
import { useCurrentWorkspace } from './useSession';

export function useShareLabels(): Mutation<readonly Asset[]> {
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
