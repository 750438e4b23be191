import type { ServerContext } from '@punnet/server/platform/context';

export async function loadDemoRecipes(_context: ServerContext): Promise<void> {}
