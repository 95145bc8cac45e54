/** Creates and edits job roles. */
import { toJsonb } from '../../db/expressions.js';
import { createNotFoundError } from '../../errors.js';
import type { CreateJobRoleInput, JobRole, UpdateJobRoleInput } from '../../schemas/jobRoles.js';
import type { MemberContext } from '../context.js';
import { runTransaction } from '../transaction.js';
import { getJobRole } from './readJobRoles.js';
import { replaceActivities } from './replaceActivities.js';

export function createJobRole(context: MemberContext, input: CreateJobRoleInput): Promise<JobRole> {
  const { name, responsibilities = [], skills = [], activities = [] } = input;
  return runTransaction(context, async (transaction) => {
    const { id } = await transaction.db
      .insertInto('jobRoles')
      .values({
        workspaceId: context.caller.workspaceId,
        id: input.id,
        name,
        responsibilities,
        skills: toJsonb(skills),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await replaceActivities(transaction, id, activities);
    return getJobRole(transaction, id);
  });
}

export function updateJobRole(
  context: MemberContext,
  id: string,
  input: UpdateJobRoleInput,
): Promise<JobRole> {
  const { name, responsibilities, skills, activities } = input;
  return runTransaction(context, async (transaction) => {
    // Setting `id` keeps the statement valid, and locks the row, when only activities change.
    await transaction.db
      .updateTable('jobRoles')
      .set({ id, name, responsibilities, skills: skills && toJsonb(skills) })
      .where('workspaceId', '=', context.caller.workspaceId)
      .where('id', '=', id)
      .where('deletedAt', 'is', null)
      .returning('id')
      .executeTakeFirstOrThrow(() => createNotFoundError('job role', id));
    if (activities) await replaceActivities(transaction, id, activities);
    return getJobRole(transaction, id);
  });
}
