import type { ServerContext } from '@punnet/server/platform/context';

export async function loadDemoReceipts(_context: ServerContext, _memberId: string): Promise<void> {}
