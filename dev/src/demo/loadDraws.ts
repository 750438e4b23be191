import type { ServerContext } from '@punnet/server/platform/context';

export async function loadDemoDraws(_context: ServerContext): Promise<void> {}
