import { drawRoutes } from '@punnet/domain/draws';

import type { Feature } from '../platform/feature';
import { runDueDraws } from './drawing';
import { getDraw, getDrawPage, listDraws } from './draws';
import { freezeOpenedDraws } from './drawWrites';
import { listEntries } from './entries';
import { registerEntryRoutes } from './entryRoutes';
import { prizeLapsedMailJob, prizeOfferedMailJob } from './prizeMail';
import { reallocateUnclaimedPrizes, reallocateUncollectablePrizes } from './prizes';
import { createRecordStream } from './record';
import { queueResultMailJob, resultMailJob } from './resultMail';

export const drawsFeature: Feature = {
  registerRoutes(router, context) {
    const { db, clock } = context;

    router.handle(drawRoutes.listDraws, async ({ query }) => {
      const { drawIds, nextCursor } = await getDrawPage(db, query.cursor, clock.now());
      return { items: await listDraws(db, drawIds, clock.now()), nextCursor };
    });
    router.handle(drawRoutes.getDraw, ({ params }) => getDraw(db, params.id, clock.now()));
    router.handle(drawRoutes.getDrawRecord, ({ params }) =>
      createRecordStream(db, params.id, clock.now()),
    );
    registerEntryRoutes(router, context);
  },
  jobs: [prizeOfferedMailJob, prizeLapsedMailJob, queueResultMailJob, resultMailJob],
  scheduledTasks: [
    { name: 'freeze-opened-draws', run: ({ db, clock }) => freezeOpenedDraws(db, clock.now()) },
    { name: 'run-due-draws', run: runDueDraws },
    { name: 'reallocate-unclaimed-prizes', run: reallocateUnclaimedPrizes },
    { name: 'reallocate-uncollectable-prizes', run: reallocateUncollectablePrizes },
  ],
  async exportMemberData(context, memberId) {
    return { drawEntries: await listEntries(context, memberId) };
  },
};
