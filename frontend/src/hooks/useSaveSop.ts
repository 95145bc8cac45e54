/** Saves the SOP editor's values: uploads the new photos and voice clips, then the SOP. */
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import type { Sop } from '../api';
import { useDevice } from '../context/DeviceContext';
import { uploadMedia } from '../services/mediaService';
import { createSop, updateSop } from '../services/sopService';
import { SOP_KEY } from '../sync/cache/queryKeys';
import { convertToStepInputs, type DraftStep, type SopValues } from '../utils/sopForm';
import { invalidateRolesAndSops } from './contentQueryKeys';
import { saveDocument } from './saveDocument';
import { storeSop } from './sopQueries';
import { useApi } from './useApi';
import type { Mutation } from './useApiMutation';

/** Creates an SOP when `existingSopId` is undefined. */
export function useSaveSop(existingSopId: string | undefined): Mutation<SopValues, Sop> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { files, generateUuid } = useDevice();
  const [sopId] = useState(() => existingSopId ?? generateUuid());
  const uploadedKeysRef = useRef(new Set<string>());

  async function uploadNewMedia(steps: DraftStep[]): Promise<void> {
    for (const { mediaKey, file } of steps.flatMap((step) => step.media ?? [])) {
      if (!file || uploadedKeysRef.current.has(mediaKey)) continue;
      await uploadMedia(api, files, { file, mediaKey, source: file.source });
      uploadedKeysRef.current.add(mediaKey);
    }
  }

  return useMutation({
    mutationFn: async ({ baseVersion, steps, ...fields }) => {
      await uploadNewMedia(steps);
      const input = {
        ...fields,
        requestAcknowledgement: fields.requestAcknowledgement && fields.activityId !== null,
        steps: convertToStepInputs(steps),
      };
      return saveDocument(baseVersion, {
        create: () => createSop(api, { ...input, id: sopId }),
        update: (version) => updateSop(api, sopId, { ...input, baseVersion: version }),
      });
    },
    onSuccess: (sop) => {
      storeSop(queryClient, sop);
      void invalidateRolesAndSops(queryClient);
    },
    // After a version conflict, the editor needs the newer version.
    onError: () => queryClient.invalidateQueries({ queryKey: [...SOP_KEY, sopId] }),
  });
}
