import type { ServerContext } from '@punnet/server/platform/context';

export async function loadDemoGifts(_context: ServerContext): Promise<void> {}
