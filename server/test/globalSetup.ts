import type { TestProject } from 'vitest/node';

import { connectDatabase } from '../src/platform/database/connection';
import { migrateDatabase } from '../src/platform/database/migrate';
import { createTemporaryDatabase, dropDatabase } from './databases';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates one template database, which each test file clones. */
export default async function createTemplateDatabase(
  project: TestProject,
): Promise<() => Promise<void>> {
  const templateUrl = await createTemporaryDatabase();
  const db = await connectDatabase(templateUrl);
  await migrateDatabase(db);
  await db.destroy();

  project.provide('templateDatabaseUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
