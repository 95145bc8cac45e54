/** Creates the production integrations that the settings turn on. */
import { ConfigError, type Config } from '../config.js';
import type { Integrations, SmsSender } from './types.js';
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

function createSmsSender(config: Config): SmsSender | undefined {
  const url = config.SMS_WEBHOOK_URL;
  if (!url) return undefined;
  const secret = requireSetting(config, 'WEBHOOK_SECRET', 'SMS_WEBHOOK_URL');
  return { send: (phone, text) => postSignedJson({ url, secret }, { phone, text }) };
}

export function createIntegrations(config: Config): Integrations {
  return {
    smsSender: createSmsSender(config),
  };
}
