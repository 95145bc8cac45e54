/** Migrates one template database, which each test file clones. */
import type { TestProject } from 'vitest/node';

import { createMigratedDatabase, dropDatabase } from '../../dev/databases.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

export async function setup(project: TestProject) {
  const templateDatabaseUrl = await createMigratedDatabase();
  project.provide('templateDatabaseUrl', templateDatabaseUrl);
  return () => dropDatabase(templateDatabaseUrl);
}
