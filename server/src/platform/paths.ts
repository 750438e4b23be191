import { createRequire } from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);

// Resolved through the workspace, since this module runs both from src/ and bundled in dist/.
const SERVER_DIRECTORY = path.dirname(require.resolve('@punnet/server/package.json'));

export function resolveProjectPath(...segments: string[]): string {
  return path.resolve(SERVER_DIRECTORY, '..', ...segments);
}
