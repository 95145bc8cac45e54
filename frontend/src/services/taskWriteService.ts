/** Endpoints that write tasks. Only the outbox calls them, with one case per endpoint. */
import type * as Api from '../api';
import type { OutboxOperation } from '../sync/outbox/operation';
import type { ApiClient } from './apiClient';

interface WriteRequest {
  method: 'post' | 'put' | 'patch' | 'delete';
  url: string;
  data?: object;
}

/** Null for a 204 response. */
export type TaskWriteResult =
  | Api.Task
  | Api.UpdateTaskResult
  | Api.ChecklistAnswerResult
  | Api.TaskAttachmentResult
  | Api.CommentResult
  | Api.TaskQueryResult
  | null;

function createPostRequest(url: string, data: object): WriteRequest {
  return { method: 'post', url, data };
}

function createWriteRequest({ taskId, change, baseVersion }: OutboxOperation): WriteRequest {
  const url = `/tasks/${taskId}`;
  switch (change.type) {
    case 'create':
      return createPostRequest('/tasks', {
        ...change.fields,
        id: taskId,
      } satisfies Api.CreateTaskInput);
    case 'edit': {
      const data: Api.UpdateTaskInput = { ...change.fields, scope: change.scope, baseVersion };
      return { method: 'patch', url, data };
    }
    case 'delete':
      return { method: 'delete', url: `${url}?scope=${change.scope}` };
    case 'start':
      return createPostRequest(`${url}/start`, {
        sopVersion: change.sopVersion,
      } satisfies Api.StartTaskInput);
    case 'answerItem': {
      const data: Api.ChecklistAnswerInput = { ...change.answer, baseVersion };
      return { method: 'patch', url: `${url}/checklist-items/${change.item.id}`, data };
    }
    case 'addAttachment': {
      const { attachmentId: id, media, stepId } = change;
      const data: Api.TaskAttachmentInput = { id, mediaKey: media.mediaKey, stepId };
      return createPostRequest(`${url}/attachments`, data);
    }
    case 'removeAttachment':
      return { method: 'delete', url: `${url}/attachments/${change.attachmentId}` };
    case 'submit': {
      const data: Api.SubmitTaskInput = { note: change.note || undefined };
      return createPostRequest(`${url}/submit`, data);
    }
    case 'reportNotDone':
      return createPostRequest(`${url}/not-done`, {
        reason: change.reason,
      } satisfies Api.NotDoneInput);
    case 'approve':
    case 'return': {
      const { note, expectedSubmittedAt } = change;
      const data: Api.ApproveTaskInput = { note: note || undefined, expectedSubmittedAt };
      return createPostRequest(`${url}/${change.type}`, data);
    }
    case 'delegate':
    case 'take': {
      const { type, ...data } = change;
      return createPostRequest(
        `${url}/${type}`,
        data satisfies Api.DelegateTaskInput | Api.TakeTaskInput,
      );
    }
    case 'follow':
      return { method: 'put', url: `${url}/followers/${change.memberId}` };
    case 'unfollow':
      return { method: 'delete', url: `${url}/followers/${change.memberId}` };
    case 'comment':
      return createPostRequest(`${url}/comments`, change.comment satisfies Api.CommentInput);
    case 'raiseQuery': {
      const { queryId: id, text, photoKey } = change;
      const data: Api.RaiseTaskQueryInput = { id, text, photoKey };
      return createPostRequest(`${url}/queries`, data);
    }
    case 'resolveQuery': {
      const data: Api.ResolveTaskQueryInput = { answer: change.answer };
      return createPostRequest(`${url}/queries/${change.queryId}/resolve`, data);
    }
  }
}

export async function sendTaskWrite(
  api: ApiClient,
  operation: OutboxOperation,
): Promise<TaskWriteResult> {
  const { data, ...request } = createWriteRequest(operation);
  const response = await api.request<TaskWriteResult>({
    ...request,
    data: data && { ...data, performedAt: operation.performedAt },
    headers: { 'Idempotency-Key': operation.id },
  });
  return response.status === 204 ? null : response.data;
}
