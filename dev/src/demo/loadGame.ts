import type { ServerContext } from '@punnet/server/platform/context';

export async function loadDemoGame(_context: ServerContext): Promise<void> {}
