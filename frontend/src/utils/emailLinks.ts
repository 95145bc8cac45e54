/** The parameters of a link that the server sends by email. */
import * as v from 'valibot';

import type { EmailLinkAction } from '../api';

export interface EmailLink {
  action: EmailLinkAction;
  token: string;
}

export interface EmailLinkRequest {
  action: EmailLinkAction;
  email: string;
}

const EMAIL_LINK_SCHEMA = v.object({
  action: v.picklist(['sign-in', 'reset-password', 'confirm-email']),
  token: v.string(),
});

/** Also reads a link that a mail filter has percent-encoded inside its own address. */
export function parseEmailLink(text: string): EmailLink | null {
  const result = v.safeParse(EMAIL_LINK_SCHEMA, {
    action: /action(?:=|%3D)([a-z-]+)/i.exec(text)?.[1],
    token: /token(?:=|%3D)([0-9a-f]{64})/i.exec(text)?.[1],
  });
  return result.success ? result.output : null;
}
