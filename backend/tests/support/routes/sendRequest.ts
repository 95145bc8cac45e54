/** Encodes and sends a request, also one with values that a regular client cannot encode. */
import type { Operation } from './operations.js';

export interface RouteRequest {
  token?: string;
  params: Record<string, unknown>;
  query: Record<string, unknown>;
  body?: unknown;
}

const RAW_PREFIX = 'raw:';

/** Marks `text` to be inserted into the URL or the JSON body without encoding. */
export function createRawValue(text: string) {
  return RAW_PREFIX + text;
}

function encodeUrlValue(value: unknown) {
  const text = String(value).toWellFormed();
  return text.startsWith(RAW_PREFIX) ? text.slice(RAW_PREFIX.length) : encodeURIComponent(text);
}

function encodeUrl({ path }: Operation, { params, query }: RouteRequest) {
  const pairs = Object.entries(query).flatMap(([name, value = []]) =>
    [value].flat().map((entry) => `${name}=${encodeUrlValue(entry)}`),
  );
  const pathname = path.replaceAll(/{(\w+)}/g, (_match, name) => encodeUrlValue(params[name]));
  return `${pathname}?${pairs.join('&')}`;
}

function encodeBody({ contentType }: Operation, body: unknown) {
  if (body === undefined || body instanceof Blob) return body;
  if (contentType === 'application/json') {
    return JSON.stringify(body).replaceAll(new RegExp(`"${RAW_PREFIX}(.*?)"`, 'g'), '$1');
  }
  const form = new FormData();
  for (const [name, value] of Object.entries(body ?? {})) form.append(name, value);
  return form;
}

export async function sendRequest(serverUrl: string, operation: Operation, request: RouteRequest) {
  const response = await fetch(serverUrl + encodeUrl(operation, request), {
    method: operation.method,
    headers: request.token ? { Authorization: `Bearer ${request.token}` } : {},
    body: encodeBody(operation, request.body),
  });
  const text = await response.text();
  const errorCode: string | undefined = response.ok ? undefined : JSON.parse(text).error.code;
  return { status: response.status, errorCode, text, headers: [...response.headers].join('\n') };
}
