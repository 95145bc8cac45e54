/** Sends a request whose body the test completes later, like a phone on a slow connection. */
import { once } from 'node:events';
import { request as sendRequest, type IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';

/** Resolves once the server has received the headers, and all of `body` but one byte is sent. */
export async function startPartialPost(url: string, token: string, body: FormData | string) {
  const encodedBody = new Response(body);
  const content = Buffer.from(await encodedBody.arrayBuffer());
  const request = sendRequest(url, {
    method: 'POST',
    headers: {
      ...Object.fromEntries(encodedBody.headers),
      authorization: `Bearer ${token}`,
      'content-length': content.length,
      expect: '100-continue',
    },
  });
  const response = new Promise<IncomingMessage>((resolve, reject) =>
    request.on('response', resolve).on('error', reject),
  ).then(async (message) => ({
    status: message.statusCode,
    headers: message.headers,
    body: await json(message),
  }));
  await once(request, 'continue');
  request.write(content.subarray(0, -1));
  return { response, completeBody: () => request.end(content.subarray(-1)) };
}
