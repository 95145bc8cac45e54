import express from 'express';
import { pino } from 'pino';
import supertest from 'supertest';
import { expect, it } from 'vitest';

import { createRequestLogger } from '../../src/http/requestLogger.js';

it('logs the path without the token, query string or body', async () => {
  const lines: string[] = [];
  const app = express().use(createRequestLogger(pino({}, { write: (line) => lines.push(line) })));

  await supertest(app)
    .post('/auth/email/verify?token=secret')
    .auth('secret', { type: 'bearer' })
    .send({ code: 'secret' });

  expect(lines).toEqual([expect.stringContaining('/auth/email/verify')]);
  expect(lines[0]).not.toContain('secret');
});
