import { execFileSync } from 'node:child_process';

import { connectDatabase } from '../src/platform/database/connection';
import { migrateDatabase } from '../src/platform/database/migrate';
import { runCommand } from '../src/platform/operatorError';
import { resolveProjectPath } from '../src/platform/paths';
import { createTemporaryDatabase, dropDatabase } from './databases';

// Writes schema.generated.ts from the migrations. With --verify, fails if it is out of date.
await runCommand(async () => {
  const databaseUrl = await createTemporaryDatabase();
  const db = await connectDatabase(databaseUrl);
  try {
    await migrateDatabase(db);
    execFileSync('kysely-codegen', ['--url', databaseUrl, ...process.argv.slice(2)], {
      cwd: resolveProjectPath('server'),
      stdio: 'inherit',
    });
  } finally {
    await db.destroy();
    await dropDatabase(databaseUrl);
  }
});
