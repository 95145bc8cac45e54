/** The query keys that the outbox and the socket update or invalidate. */

export const WORKING_SET_KEY = ['workingSet'] as const;
export const TASK_UPDATES_KEY = ['taskUpdates'] as const;
export const TASK_DETAIL_KEY = ['taskDetail'] as const;
export const TASK_COMMENTS_KEY = ['taskComments'] as const;
export const SENT_COMMENTS_KEY = ['sentComments'] as const;
export const TASK_EVENTS_KEY = ['taskEvents'] as const;

/** `[...SOP_KEY, sopId]` holds the current version of an SOP. */
export const SOP_KEY = ['sops'] as const;

/** Prefix of the queries that a `notification:new` event refetches. */
export const NOTIFICATIONS_KEY = ['notifications'] as const;
export const UNREAD_COUNTS_KEY = [...NOTIFICATIONS_KEY, 'unreadCounts'] as const;

/**
 * Prefix of the queries that the server calculates from tasks. They are refetched after this
 * member's task writes and after a `notification:new` event.
 */
export const TASK_DERIVED_KEY = ['taskDerived'] as const;

/** Also refetched when an event reports a submission that this member can review. */
export const REVIEW_TASKS_KEY = [...TASK_DERIVED_KEY, 'reviewTasks'] as const;
