/** Comments, queries and followers of a task. */
import { defineRoute } from '../http/defineRoute.js';
import { commentInputSchema, commentResultSchema, commentSchema } from '../schemas/comments.js';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '../schemas/common.js';
import { followerParamsSchema } from '../schemas/taskActions.js';
import {
  raiseQuerySchema,
  resolveQuerySchema,
  taskQueryParamsSchema,
  taskQueryResultSchema,
} from '../schemas/taskQueries.js';
import { taskSchema } from '../schemas/tasks.js';
import { createComment, listComments } from '../services/collaboration/comments.js';
import { setFollower } from '../services/collaboration/followers.js';
import { raiseTaskQuery, resolveTaskQuery } from '../services/collaboration/taskQueries.js';

export const collaborationRoutes = [
  defineRoute(
    {
      method: 'post',
      path: '/tasks/:id/comments',
      operationId: 'createComment',
      summary: 'Post a comment or a reply',
      isIdempotent: true,
      params: idParamsSchema,
      body: commentInputSchema,
      status: 201,
      response: commentResultSchema,
    },
    (context, { params, body }) => createComment(context, params.id, body),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/tasks/:id/comments',
      operationId: 'listComments',
      summary: "List a task's comments, oldest first",
      params: idParamsSchema,
      query: pageQuerySchema,
      response: createPageSchema(commentSchema),
    },
    (context, { params, query }) => listComments(context, params.id, query),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/tasks/:id/queries',
      operationId: 'raiseTaskQuery',
      summary: "Raise a query to the task's creator",
      isIdempotent: true,
      params: idParamsSchema,
      body: raiseQuerySchema,
      status: 201,
      response: taskQueryResultSchema,
    },
    (context, { params, body }) => raiseTaskQuery(context, params.id, body),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/tasks/:id/queries/:queryId/resolve',
      operationId: 'resolveTaskQuery',
      summary: 'Answer and resolve a query',
      isIdempotent: true,
      params: taskQueryParamsSchema,
      body: resolveQuerySchema,
      response: taskQueryResultSchema,
    },
    (context, { params, body }) => resolveTaskQuery(context, params.id, params.queryId, body),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/tasks/:id/followers/:memberId',
      operationId: 'addFollower',
      summary: 'Add a follower',
      isIdempotent: true,
      params: followerParamsSchema,
      response: taskSchema,
    },
    (context, { params }) =>
      setFollower(context, params.id, { memberId: params.memberId, isFollowing: true }),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/tasks/:id/followers/:memberId',
      operationId: 'removeFollower',
      summary: 'Remove a follower',
      isIdempotent: true,
      params: followerParamsSchema,
      response: taskSchema,
    },
    (context, { params }) =>
      setFollower(context, params.id, { memberId: params.memberId, isFollowing: false }),
  ),
];
