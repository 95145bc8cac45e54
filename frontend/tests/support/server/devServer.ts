/** Runs the server's dev entry in a child process, on a free port and a temporary database. */
import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

const BACKEND_DIRECTORY = join(__dirname, '../../../../backend');
const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/stepwell_dev';
const LISTENING_PATTERN = /Stepwell API listening on http:\/\/localhost:(\d+)/;

export interface DevServer {
  apiUrl: string;
  /** Standard output so far. The fake SMS, email and push senders print one line per message. */
  outputLines: string[];
  stop: () => Promise<void>;
}

function createDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = `/stepwell_app_test_${randomBytes(6).toString('hex')}`;
  return url.href;
}

export async function startDevServer({ isSeeded }: { isSeeded: boolean }): Promise<DevServer> {
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'stepwell-media-'));
  const flags = isSeeded ? ['--ephemeral'] : ['--ephemeral', '--no-seed'];
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/server.ts', ...flags], {
    cwd: BACKEND_DIRECTORY,
    env: {
      ...process.env,
      PORT: '0',
      DATABASE_URL: createDatabaseUrl(),
      MEDIA_DIRECTORY: mediaDirectory,
    },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const cleanup = once(child, 'close').then(() =>
    rm(mediaDirectory, { recursive: true, force: true }),
  );
  const outputLines: string[] = [];

  const port = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      outputLines.push(line);
      const listeningPort = LISTENING_PATTERN.exec(line)?.[1];
      if (listeningPort) resolve(listeningPort);
    });
    child.once('close', () =>
      reject(new Error(`The server exited before listening:\n${outputLines.join('\n')}`)),
    );
  });

  return {
    apiUrl: `http://127.0.0.1:${port}`,
    outputLines,
    stop: async () => {
      child.stdin.end();
      await cleanup;
    },
  };
}
