import { readFile } from 'node:fs/promises';

import { describe, expect, it } from 'vitest';

import { environmentSchema, parseConfig } from '../src/config.js';

describe('parseConfig', () => {
  it.each(['DATABASE_URL', 'SESSION_SECRET', 'MEDIA_DIRECTORY'])(
    'names %s when it is not set',
    (name) => {
      expect(() => parseConfig({ [name]: '' })).toThrow(`${name}: not set`);
    },
  );

  it.each([
    [{ DATABASE_URL: 'localhost/stepwell' }, 'DATABASE_URL: expected a postgres:// URL'],
    [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY: expected the number of proxies'],
    [{ REQUEST_TIMEOUT_SECONDS: '0' }, 'REQUEST_TIMEOUT_SECONDS: '],
    [{ METRICS_PORT: '4000' }, 'METRICS_PORT must differ from PORT'],
    [{ SMS_WEBHOOK_URL: 'https://sms.example' }, 'WEBHOOK_SECRET must be set'],
    [{ SMTP_URL: 'smtp://mail.example' }, /EMAIL_FROM must be set.*\nPUBLIC_URL must be set/],
  ])('names the fault in %o', (environment, expectedMessage) => {
    expect(() => parseConfig(environment)).toThrow(expectedMessage);
  });

  it('rejects a SESSION_SECRET shorter than 32 characters', () => {
    expect(() =>
      parseConfig({
        DATABASE_URL: 'postgres://localhost/a',
        MEDIA_DIRECTORY: 'media',
        SESSION_SECRET: 'short',
      }),
    ).toThrow('SESSION_SECRET');
  });
});

it.each(['../.env.example', '../../docs/DEPLOYMENT.md'])(
  'lists every setting in %s',
  async (path) => {
    const words = (await readFile(new URL(path, import.meta.url), 'utf8')).split(/\W+/);
    expect(Object.keys(environmentSchema.shape).filter((name) => !words.includes(name))).toEqual(
      [],
    );
  },
);
