/** The values and rules of the SOP editor. */
import * as v from 'valibot';

import type { CreateSopInput, MediaType, PhotoSource, Sop, SopStep } from '../api';
import type { LocalFile } from '../device/files';
import { createNameSchema, createRequiredTextSchema } from './validation';

export interface DraftMedia {
  mediaKey: string;
  type: MediaType;
  durationMs: number | null;
  /** Set for media that was added in the editor. Save uploads it under `mediaKey`. */
  file?: LocalFile & { source?: PhotoSource };
}

export interface DraftStep {
  id: string;
  text: string;
  media: DraftMedia | null;
}

export const MAX_STEP_COUNT = 200;

/** The server's limit for a JSON body, less 2 KB for the fields other than `steps`. */
const MAX_STEPS_BYTES = 2 * 1024 * 1024 - 2048;

const STEPS_JSON_SCHEMA = v.pipe(v.string(), v.maxBytes(MAX_STEPS_BYTES));
const STEP_TEXT_SCHEMA = createRequiredTextSchema('Say what to do in this step.');

export function getStepError(step: DraftStep): string | undefined {
  return v.safeParse(STEP_TEXT_SCHEMA, step.text).issues?.[0].message;
}

export function convertToStepInputs(steps: DraftStep[]): CreateSopInput['steps'] {
  return steps.map(({ id, text, media }) => ({ id, text, mediaKey: media?.mediaKey }));
}

export const SOP_SCHEMA = v.object({
  /** Null for a new SOP. */
  baseVersion: v.nullable(v.number()),
  editId: v.string(),
  title: createNameSchema('Enter a title.'),
  activityId: v.nullable(v.string()),
  requestAcknowledgement: v.boolean(),
  steps: v.pipe(
    v.custom<DraftStep[]>(Array.isArray),
    v.nonEmpty('Add at least one step.'),
    v.maxLength(MAX_STEP_COUNT, `An SOP can have up to ${MAX_STEP_COUNT} steps.`),
    v.check(
      (steps) => !steps.some(getStepError),
      ({ input: steps }) => `Check the text of step ${steps.findIndex(getStepError) + 1}.`,
    ),
    v.check(
      (steps) => v.is(STEPS_JSON_SCHEMA, JSON.stringify(convertToStepInputs(steps))),
      'An SOP holds up to 2 MB of text. Move some steps to another SOP.',
    ),
  ),
});

export type SopValues = v.InferInput<typeof SOP_SCHEMA>;

function convertToDraftStep({
  id,
  text,
  mediaKey,
  mediaType,
  mediaDurationMs,
}: SopStep): DraftStep {
  const media =
    mediaKey && mediaType ? { mediaKey, type: mediaType, durationMs: mediaDurationMs } : null;
  return { id, text, media };
}

export function createSopValues(sop: Sop | undefined, editId: string): SopValues {
  return {
    baseVersion: sop?.version ?? null,
    editId,
    title: sop?.title ?? '',
    activityId: sop?.activityId ?? null,
    requestAcknowledgement: false,
    steps: sop?.steps.map(convertToDraftStep) ?? [],
  };
}
