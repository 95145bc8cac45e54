import { describe, expect, it } from 'vitest';

import { parseConfig } from '../src/config.js';

describe('parseConfig', () => {
  it.each(['DATABASE_URL', 'SESSION_SECRET', 'MEDIA_DIRECTORY'])(
    'names %s when it is not set',
    (name) => {
      expect(() => parseConfig({ [name]: '' })).toThrow(`${name}: not set`);
    },
  );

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
