/** The fields with which an SOP or a playbook page detects a concurrent edit. */
import { z } from 'zod';

import { nameSchema } from './common.js';

export const versionNumberSchema = z.int32().min(1);

export const baseVersionSchema = versionNumberSchema.optional().meta({
  description: 'The version that was edited. A newer one from another editId answers 409.',
});

export const editIdInputSchema = nameSchema.optional().meta({
  description: 'Chosen by the client, and the same for every attempt to save one edit.',
});

export const editIdSchema = z
  .string()
  .nullable()
  .meta({ description: 'The editId that saved the current version.' });
