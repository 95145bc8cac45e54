/**
 * Walks the preview with the steps in `areas/`, against a freshly seeded server, and saves each
 * screen in both themes under `screenshots/<area>/`. A failed step or a console error fails the run.
 *
 * npm run screenshots -- [area...] [--viewport 360x640] [--accent '#FFD400'] [--scale 2] [--skip-bundle]
 */
import { readdirSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';
import { parseArgs } from 'node:util';

import { startDevServer, type DevServer } from '../support/server/devServer';
import { createDemoSessions } from './demoSessions';
import { launchChromium } from './launchChromium';
import { Preview, type PreviewOptions } from './Preview';
import { bundlePreview, servePreview } from './previewSite';

const OUTPUT_DIRECTORY = join(__dirname, '../../../screenshots');
const ALL_AREAS = readdirSync(join(__dirname, 'areas')).map((fileName) =>
  basename(fileName, '.ts'),
);

function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      viewport: { type: 'string', default: '390x844' },
      accent: { type: 'string' },
      scale: { type: 'string', default: '1' },
      'skip-bundle': { type: 'boolean', default: false },
    },
  });
  const [width, height] = values.viewport.split('x').map(Number);
  if (!width || !height)
    throw new Error(`--viewport must be WIDTHxHEIGHT; received "${values.viewport}"`);
  const unknownArea = positionals.find((area) => !ALL_AREAS.includes(area));
  if (unknownArea)
    throw new Error(`Unknown area "${unknownArea}"; expected one of ${ALL_AREAS.join(', ')}`);
  return {
    areas: positionals.length > 0 ? positionals : ALL_AREAS,
    display: { viewport: { width, height }, deviceScaleFactor: Number(values.scale) },
    accentColor: values.accent,
    shouldBundle: !values['skip-bundle'],
  };
}

async function captureArea(area: string, options: Omit<PreviewOptions, 'outputDirectory'>) {
  const outputDirectory = join(OUTPUT_DIRECTORY, area);
  rmSync(outputDirectory, { recursive: true, force: true });
  const preview = new Preview({ ...options, outputDirectory });
  const failures: string[] = [];
  try {
    const { default: runSteps } = await import(`./areas/${area}.ts`);
    await runSteps(preview);
  } catch (error) {
    failures.push((error as Error).stack!, `On screen:\n${await preview.describeFailure()}`);
  }
  await preview.close();
  failures.push(...new Set(preview.consoleErrors));
  if (failures.length > 0) process.exitCode = 1;
  console.log(
    [`${failures.length > 0 ? 'FAIL' : 'PASS'} ${outputDirectory}`, ...failures].join('\n'),
  );
}

async function captureAreas(
  devServer: DevServer,
  { areas, display, accentColor }: ReturnType<typeof parseOptions>,
) {
  const server = createDemoSessions(devServer);
  if (accentColor)
    await (await server.getSession('admin')).api.patch('/workspace', { accentColor });
  const siteUrl = await servePreview();
  const browser = await launchChromium();
  try {
    for (const area of areas) await captureArea(area, { browser, server, siteUrl, ...display });
  } finally {
    await browser.close();
  }
}

async function main() {
  const options = parseOptions();
  const devServer = startDevServer({ isSeeded: true });
  try {
    await Promise.all([devServer, options.shouldBundle && bundlePreview()]);
    await captureAreas(await devServer, options);
  } finally {
    await (await devServer).stop();
  }
}

main().catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
