/** The email that carries a link, and the page that the link opens. Neither holds user text. */
import type { EmailMessage } from '../../integrations/types.js';
import type { EmailLinkQuery } from '../../schemas/auth.js';

export const LINK_LIFETIME_MINUTES = 15;

const TITLES: Record<EmailLinkQuery['action'], string> = {
  'sign-in': 'Sign in to Stepwell',
  'reset-password': 'Choose a new password for Stepwell',
  'confirm-email': 'Confirm your email for Stepwell',
};

const BODY_STYLE =
  'max-width:420px;margin:48px auto;padding:0 24px;font:16px/1.5 system-ui,sans-serif;text-align:center';
const BUTTON_STYLE =
  'display:block;margin:24px 0;padding:14px;border-radius:12px;background:#2563EB;color:#FFFFFF;font-weight:600;text-decoration:none';

function renderDocument(title: string, href: string, hint: string): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>${title}</title>
  </head>
  <body style="${BODY_STYLE}">
    <h1 style="font-size:24px">${title}</h1>
    <a href="${href}" style="${BUTTON_STYLE}">Open Stepwell</a>
    <p>${hint}</p>
  </body>
</html>`;
}

export function renderLinkEmail(
  to: string,
  publicUrl: string,
  query: EmailLinkQuery,
): EmailMessage {
  const subject = TITLES[query.action];
  const link = `${publicUrl.replace(/\/$/, '')}/auth/email/link?${new URLSearchParams(query).toString()}`;
  const hint = `Open this on the phone that has Stepwell. It works once, for ${LINK_LIFETIME_MINUTES} minutes. If you did not ask for it, ignore this email.`;
  return {
    to,
    subject,
    text: `${subject}:\n\n${link}\n\n${hint}\n`,
    html: renderDocument(subject, link, hint),
  };
}

export function renderLinkPage({ action, token }: EmailLinkQuery): string {
  return renderDocument(
    TITLES[action],
    `stepwell://email-link?action=${action}&token=${token}`,
    'If nothing happens, copy the address of this page and paste it into Stepwell on your phone.',
  );
}
