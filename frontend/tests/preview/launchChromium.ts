/** Launches the Chromium that `CHROMIUM_PATH` names, or the first one on `PATH`. */
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findOnPath() {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  return EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => join(directory, name)),
  ).find(existsSync);
}

export function launchChromium() {
  const executablePath = process.env.CHROMIUM_PATH ?? findOnPath();
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return chromium.launch({ executablePath, args: ['--disable-gpu'] });
}
