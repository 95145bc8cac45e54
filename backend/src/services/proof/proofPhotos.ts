/** Reads a task's photos as data URIs, because a printed document cannot send a bearer token. */
import { readFile } from 'node:fs/promises';

import type { ProofPhoto } from '../../schemas/proof.js';
import type { Task } from '../../schemas/tasks.js';
import type { MemberContext } from '../context.js';
import { resizePhoto } from '../media/processMedia.js';

type PhotoReference = Omit<ProofPhoto, 'dataUri'> & { key: string };

const PRINT_EDGE_PX = 900;
/** With more photos than this the thumbnails are used, so that a phone can hold the document. */
const MAX_PRINT_SIZE_PHOTO_COUNT = 30;

async function getStepCaptions(
  { db, caller }: MemberContext,
  task: Task,
): Promise<Map<string, string>> {
  const steps = await db
    .selectFrom('sopSteps')
    .select(['id', 'order'])
    .where('workspaceId', '=', caller.workspaceId)
    .where('sopId', '=', task.sopId)
    .where('version', '=', task.sopVersion)
    .execute();
  return new Map(steps.map(({ id, order }) => [id, `SOP step ${order + 1}`]));
}

function listPhotoReferences(task: Task, stepCaptions: Map<string, string>): PhotoReference[] {
  const itemPhotos = task.checklistItems.flatMap(({ photoKey, photoSource, label }) =>
    photoKey ? { key: photoKey, source: photoSource, caption: label } : [],
  );
  const attachedPhotos = task.attachments
    .filter(({ type }) => type === 'image')
    .map(({ mediaKey, source, stepId }) => ({
      key: mediaKey,
      source,
      caption: stepId ? (stepCaptions.get(stepId) ?? 'SOP step') : 'Submission',
    }));
  return [...itemPhotos, ...attachedPhotos];
}

export async function readProofPhotos(context: MemberContext, task: Task): Promise<ProofPhoto[]> {
  const { workspaceId } = context.caller;
  const references = listPhotoReferences(task, await getStepCaptions(context, task));
  const variant = references.length > MAX_PRINT_SIZE_PHOTO_COUNT ? 'thumbnail' : 'original';

  const photos: ProofPhoto[] = [];
  for (const { key, ...photo } of references) {
    const storedContent = await readFile(context.mediaStore.getPath({ workspaceId, key, variant }));
    const content =
      variant === 'original' ? await resizePhoto(storedContent, PRINT_EDGE_PX) : storedContent;
    photos.push({ ...photo, dataUri: `data:image/jpeg;base64,${content.toString('base64')}` });
  }
  return photos;
}
