/** The query keys of job roles and SOPs. Activities link the two, so a write to one changes both. */
import type { QueryClient } from '@tanstack/react-query';

export const JOB_ROLES_KEY = ['jobRoles'] as const;
export const SOP_LIST_KEY = ['sopList'] as const;

export async function invalidateRolesAndSops(queryClient: QueryClient): Promise<void> {
  await Promise.all(
    [JOB_ROLES_KEY, SOP_LIST_KEY].map((queryKey) => queryClient.invalidateQueries({ queryKey })),
  );
}
