/** Posts signed JSON to an address that the operator configures. */
import { createHmac } from 'node:crypto';

import { getUnixTime } from 'date-fns/getUnixTime';

export interface Webhook {
  url: string;
  secret: string;
}

const TIMEOUT_MS = 10_000;

/** Signs `<timestamp>.<body>` with HMAC-SHA256. Rejects unless the receiver answers 2xx. */
export async function postSignedJson({ url, secret }: Webhook, payload: object): Promise<void> {
  const body = JSON.stringify(payload);
  const timestamp = String(getUnixTime(new Date()));
  const signature = createHmac('sha256', secret).update(`${timestamp}.${body}`).digest('hex');
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'Stepwell-Timestamp': timestamp,
      'Stepwell-Signature': `sha256=${signature}`,
    },
    body,
    redirect: 'error',
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  await response.body?.cancel();
  if (!response.ok) throw new Error(`webhook receiver answered status ${response.status}`);
}
