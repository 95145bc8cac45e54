/** The task writes of the signed-in member. All of them go through the outbox. */
import { useMemo } from 'react';

import { createTaskActions, ItemNotFoundError, type TaskActions } from '../sync/outbox/taskActions';
import { showToast } from '../utils/toast';
import { useMemberRuntime } from './useMemberRuntime';
import { useCurrentMember } from './useSession';
import { useStorageErrorHandler } from './useStorageErrorHandler';

/** The object and its functions keep their identity, so they can be passed to memoized rows. */
export function useTaskActions(): TaskActions {
  const { writer } = useMemberRuntime();
  const member = useCurrentMember();
  const handleStorageError = useStorageErrorHandler();
  return useMemo(
    () =>
      createTaskActions(writer, member, (error) => {
        if (error instanceof ItemNotFoundError) {
          showToast('warning', 'Answer not saved', 'This item was removed from the checklist.');
        } else {
          handleStorageError(error);
        }
      }),
    [handleStorageError, member, writer],
  );
}
