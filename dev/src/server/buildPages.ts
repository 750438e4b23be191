import { existsSync } from 'node:fs';

import { resolveProjectPath } from '@punnet/server/platform/paths';
import { build } from 'vite';

/** Builds the pages that the server serves from their workspaces' dist directories. */
export async function buildServedPages(): Promise<void> {
  const configFiles = ['game', 'office'].map(name => resolveProjectPath(name, 'vite.config.ts'));
  await Promise.all(
    configFiles.filter(existsSync).map(configFile => build({ configFile, logLevel: 'error' })),
  );
}
