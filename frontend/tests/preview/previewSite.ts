/** Bundles the preview entry and serves it on loopback. */
import { execFile } from 'node:child_process';
import { createReadStream } from 'node:fs';
import { createServer } from 'node:http';
import { extname, join } from 'node:path';
import { promisify } from 'node:util';

import { listenOnLoopback } from '../support/server/listenOnLoopback';

const PREVIEW_DIRECTORY = join(__dirname, '../../dev');
const BUNDLE_DIRECTORY = join(PREVIEW_DIRECTORY, 'dist');

export async function bundlePreview() {
  const cliArguments = [
    require.resolve('expo/bin/cli'),
    'export',
    '--platform',
    'web',
    '--no-minify',
  ];
  await promisify(execFile)(process.execPath, cliArguments, {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
}

export async function servePreview() {
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url!, 'http://localhost');
    // A path without an extension is a route of the app.
    createReadStream(join(BUNDLE_DIRECTORY, extname(pathname) ? pathname : 'index.html'))
      .on('error', () => response.writeHead(404).end())
      .pipe(response);
  });
  return listenOnLoopback(server.unref());
}
