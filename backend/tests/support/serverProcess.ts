/** Builds the production server, and runs its entry point as a child process. */
import { execFile, spawn } from 'node:child_process';
import { cp, symlink } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

const BACKEND_DIRECTORY = path.resolve(import.meta.dirname, '../..');

/** Skips the type check, which `npm run typecheck` does. */
export async function buildServer(outputDirectory: string) {
  const options = ['--project', 'tsconfig.build.json', '--noCheck'];
  await promisify(execFile)(
    process.execPath,
    ['node_modules/typescript/bin/tsc', ...options, '--outDir', path.join(outputDirectory, 'dist')],
    { cwd: BACKEND_DIRECTORY },
  );
  const getPaths = (name: string) =>
    [path.join(BACKEND_DIRECTORY, name), path.join(outputDirectory, name)] as const;
  await cp(...getPaths('package.json'));
  await cp(...getPaths('migrations'), { recursive: true });
  await symlink(...getPaths('node_modules'), 'junction');
}

/** Resolves once the process listens. Aborting `signal` kills it. */
export async function startServerProcess(
  buildDirectory: string,
  environment: Record<string, string>,
  signal: AbortSignal,
) {
  const child = spawn(process.execPath, ['dist/server.js'], {
    cwd: buildDirectory,
    env: { PORT: '0', METRICS_PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  signal.addEventListener('abort', () => child.kill('SIGKILL'));
  const exitCode = new Promise<number | null>((resolve) => child.on('exit', resolve));
  const { port, metricsPort } = await new Promise<{ port: number; metricsPort: number }>(
    (resolve, reject) => {
      createInterface(child.stdout).on('line', (line) => {
        if (line.includes('"msg":"listening"')) resolve(JSON.parse(line));
      });
      child.on('exit', (code) => {
        reject(new Error(`server exited with code ${code} before it listened`));
      });
    },
  );

  return {
    port,
    url: `http://127.0.0.1:${port}`,
    metricsUrl: `http://127.0.0.1:${metricsPort}`,
    /** Resolves to the exit code, which is null if the signal ended the process. */
    stop(stopSignal: 'SIGTERM' | 'SIGKILL') {
      child.kill(stopSignal);
      return exitCode;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
