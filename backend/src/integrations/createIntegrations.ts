/** Creates the production integrations that the settings turn on. */
import { ConfigError, type Config } from '../config.js';
import { createGoogleTokenVerifier } from './googleTokenVerifier.js';
import { createSmtpSender } from './smtpSender.js';
import type { EmailSender, Integrations, PushSender, SmsSender } from './types.js';
import { postSignedJson } from './webhook.js';

function requireSetting(
  config: Config,
  name: 'WEBHOOK_SECRET' | 'EMAIL_FROM' | 'PUBLIC_URL',
  requiredBy: keyof Config,
): string {
  const value = config[name];
  if (!value) throw new ConfigError(`${name} must be set when ${requiredBy} is set`);
  return value;
}

function createPushSender(config: Config): PushSender | undefined {
  const url = config.PUSH_WEBHOOK_URL;
  if (!url) return undefined;
  const secret = requireSetting(config, 'WEBHOOK_SECRET', 'PUSH_WEBHOOK_URL');
  return {
    send: (memberId, title, body, taskId, devices) =>
      postSignedJson({ url, secret }, { memberId, title, body, taskId, devices }),
  };
}

function createSmsSender(config: Config): SmsSender | undefined {
  const url = config.SMS_WEBHOOK_URL;
  if (!url) return undefined;
  const secret = requireSetting(config, 'WEBHOOK_SECRET', 'SMS_WEBHOOK_URL');
  return { send: (phone, text) => postSignedJson({ url, secret }, { phone, text }) };
}

function createEmailSender(config: Config): EmailSender | undefined {
  if (!config.SMTP_URL) return undefined;
  requireSetting(config, 'PUBLIC_URL', 'SMTP_URL');
  return createSmtpSender(config.SMTP_URL, requireSetting(config, 'EMAIL_FROM', 'SMTP_URL'));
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
