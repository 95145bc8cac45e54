/** Writes openapi.json from the route definitions. */
import { writeFile } from 'node:fs/promises';

import { createOpenApiDocument } from '../src/http/openApi.js';
import { routes } from '../src/routes/index.js';

const outputFile = new URL('../openapi.json', import.meta.url);
await writeFile(outputFile, `${JSON.stringify(createOpenApiDocument(routes), null, 2)}\n`);
