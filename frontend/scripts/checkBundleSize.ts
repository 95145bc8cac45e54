/** Prints the size of each Hermes bundle that `expo export` wrote, and fails when one exceeds the limit. */
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

interface ExportMetadata {
  fileMetadata: Record<'ios' | 'android', { bundle: string }>;
}

const MAX_BUNDLE_MEGABYTES = 7.5;
const EXPORT_DIRECTORY = join(__dirname, '../dist');

const metadataText = readFileSync(join(EXPORT_DIRECTORY, 'metadata.json'), 'utf8');
const { fileMetadata } = JSON.parse(metadataText) as ExportMetadata;

for (const platform of ['ios', 'android'] as const) {
  const megabytes = statSync(join(EXPORT_DIRECTORY, fileMetadata[platform].bundle)).size / 1e6;
  console.log(
    `${platform} Hermes bundle: ${megabytes.toFixed(2)} MB (limit ${MAX_BUNDLE_MEGABYTES} MB)`,
  );
  if (megabytes > MAX_BUNDLE_MEGABYTES) process.exitCode = 1;
}
