import type { ServerContext } from '@punnet/server/platform/context';

export async function loadDemoDrawEntries(
  _context: ServerContext,
  _memberId: string,
): Promise<void> {}
