/** Creates the production integrations that the settings turn on. */
import type { Config } from '../config.js';
import { createGoogleTokenVerifier } from './googleTokenVerifier.js';
import { createSmtpSender } from './smtpSender.js';
import type { EmailSender, Integrations, PushSender, SmsSender } from './types.js';
import { postSignedJson } from './webhook.js';

function createPushSender(config: Config): PushSender | undefined {
  const { PUSH_WEBHOOK_URL: url, WEBHOOK_SECRET: secret } = config;
  if (!url || !secret) return undefined;
  return {
    send: (memberId, title, body, taskId, devices) =>
      postSignedJson({ url, secret }, { memberId, title, body, taskId, devices }),
  };
}

function createSmsSender(config: Config): SmsSender | undefined {
  const { SMS_WEBHOOK_URL: url, WEBHOOK_SECRET: secret } = config;
  if (!url || !secret) return undefined;
  return { send: (phone, text) => postSignedJson({ url, secret }, { phone, text }) };
}

function createEmailSender({ SMTP_URL, EMAIL_FROM }: Config): EmailSender | undefined {
  return SMTP_URL && EMAIL_FROM ? createSmtpSender(SMTP_URL, EMAIL_FROM) : undefined;
}

export function createIntegrations(config: Config): Integrations {
  return {
    emailSender: createEmailSender(config),
    googleTokenVerifier:
      config.GOOGLE_CLIENT_IDS && createGoogleTokenVerifier(config.GOOGLE_CLIENT_IDS),
    pushSender: createPushSender(config),
    smsSender: createSmsSender(config),
  };
}
