import { exec } from 'node:child_process';
import { promisify } from 'node:util';

import { resolveProjectPath } from '@punnet/server/platform/paths';

/**
 * Builds the pages that the server serves from their workspaces' dist directories. It runs in a
 * child process, since Vite's `build()` would set NODE_ENV for the workbench too.
 */
export async function buildServedPages(): Promise<void> {
  await promisify(exec)('npm run build -w game -w office', {
    cwd: resolveProjectPath(),
  });
}
