import type { ServerContext } from '@punnet/server/platform/context';

export async function loadDemoQuizzes(_context: ServerContext): Promise<void> {}
