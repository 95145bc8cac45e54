/** Creates an SOP, and saves an edit as its next version. */
import { assertCurrentVersion } from '../../policies/versions.js';
import type {
  CreateSopInput,
  Sop,
  SopStep,
  SopStepInput,
  UpdateSopInput,
} from '../../schemas/sops.js';
import type { MemberContext } from '../context.js';
import { runTransaction } from '../transaction.js';
import { getSop, lockSop } from './readSops.js';
import { requestSopAcknowledgement } from './sopAcknowledgements.js';
import { insertSopVersion } from './sopVersions.js';

function areStepsEqual(steps: SopStep[], inputs: SopStepInput[]): boolean {
  return (
    steps.length === inputs.length &&
    steps.every((step, index) => {
      const input = inputs[index];
      return (
        step.id === input?.id &&
        step.text === input.text &&
        step.mediaKey === (input.mediaKey ?? null)
      );
    })
  );
}

/** Replaces the link to `sop.activityId`. Links that other job roles added stay. */
async function moveToActivity(
  { db, caller }: MemberContext,
  sop: Pick<Sop, 'id' | 'activityId'>,
  activityId: string | null,
): Promise<void> {
  if (activityId === sop.activityId) return;
  const link = { workspaceId: caller.workspaceId, sopId: sop.id };
  await db
    .deleteFrom('activitySops')
    .where((eb) => eb.and(link))
    .where('activityId', '=', activityId ?? sop.activityId)
    .execute();
  if (!activityId) return;

  if (sop.activityId) {
    await db
      .updateTable('activitySops')
      .set({ activityId })
      .where((eb) => eb.and(link))
      .where('activityId', '=', sop.activityId)
      .execute();
  } else {
    await db
      .insertInto('activitySops')
      .values({ ...link, activityId })
      .execute();
  }
}

export function createSop(context: MemberContext, input: CreateSopInput): Promise<Sop> {
  const { title, steps, editId, activityId = null } = input;
  return runTransaction(context, async (transaction) => {
    const { db, caller, clock } = transaction;
    const { id, version } = await db
      .insertInto('sops')
      .values({
        workspaceId: caller.workspaceId,
        id: input.id,
        title,
        editId,
        updatedAt: clock.now(),
      })
      .returning(['id', 'version'])
      .executeTakeFirstOrThrow();
    await insertSopVersion(transaction, { sopId: id, version, title, steps });
    await moveToActivity(transaction, { id, activityId: null }, activityId);
    return input.requestAcknowledgement
      ? requestSopAcknowledgement(transaction, id, version)
      : getSop(transaction, id);
  });
}

/** Returns the current version. Unchanged content adds no version. */
async function saveContent(
  context: MemberContext,
  sop: Sop,
  input: UpdateSopInput,
): Promise<number> {
  const { title = sop.title, steps = sop.steps, editId = null } = input;
  if (title === sop.title && areStepsEqual(sop.steps, steps)) return sop.version;

  const version = sop.version + 1;
  await insertSopVersion(context, { sopId: sop.id, version, title, steps });
  await context.db
    .updateTable('sops')
    .set({ title, version, editId, updatedAt: context.clock.now() })
    .where('workspaceId', '=', context.caller.workspaceId)
    .where('id', '=', sop.id)
    .execute();
  return version;
}

export function updateSop(context: MemberContext, id: string, input: UpdateSopInput): Promise<Sop> {
  return runTransaction(context, async (transaction) => {
    const sop = await lockSop(transaction, id);
    assertCurrentVersion(sop, input);
    const version = await saveContent(transaction, sop, input);
    if (input.activityId !== undefined) await moveToActivity(transaction, sop, input.activityId);
    return input.requestAcknowledgement
      ? requestSopAcknowledgement(transaction, id, version)
      : getSop(transaction, id);
  });
}
