import { addDays, countDaysBetween, getInstantAt, getWeekStart } from '@punnet/domain/calendar';
import type { DrawInput, DrawKind } from '@punnet/domain/draws';
import { getChainDate } from '@punnet/server/chain/chainDate';
import { createDraw } from '@punnet/server/draws/drawWrites';
import type { ServerContext } from '@punnet/server/platform/context';
import differenceBy from 'lodash/differenceBy.js';

import { demoContest, demoWeeklyPrizes } from './content/draws';
import { getDemoId } from './demoIds';
import { storeDemoPicture } from './demoPictures';

const CLOSING_TIME = '20:00';
const WEEK_OFFSETS = [-2, -1, 0, 1, 2];

/** The id of the draw that closes on the Sunday of the week that starts on `weekStart`. */
export function getDemoDrawId(kind: DrawKind, weekStart: string): string {
  return getDemoId('draw', `${kind}:${weekStart}`);
}

async function buildWeekDraws(
  context: ServerContext,
  weekStart: string,
): Promise<(DrawInput & { id: string })[]> {
  const { timeZone, companyName } = context.settings.chain;
  const sharedTerms = {
    opensAt: getInstantAt(addDays(weekStart, -1), CLOSING_TIME, timeZone).toISOString(),
    closesAt: getInstantAt(addDays(weekStart, 6), CLOSING_TIME, timeZone).toISOString(),
    minimumAge: 18,
    promoter: companyName,
  };
  const weekNumber = countDaysBetween('2024-01-15', weekStart) / 7;
  const weeklyPrize = demoWeeklyPrizes.at(weekNumber % demoWeeklyPrizes.length);
  if (!weeklyPrize) {
    throw new Error('demoWeeklyPrizes is empty');
  }
  const { picture, ...weeklyTerms } = weeklyPrize;
  const { slotCount, valueLimitCents, houseProductCodes, ...contestTerms } = demoContest;
  const houseProductIds = houseProductCodes.map(code => getDemoId('product', code));

  return [
    {
      ...sharedTerms,
      ...weeklyTerms,
      id: getDemoDrawId('weekly', weekStart),
      kind: 'weekly',
      imageKey: await storeDemoPicture(context, picture),
      winnerCount: 1,
      contest: null,
    },
    {
      ...sharedTerms,
      ...contestTerms,
      id: getDemoDrawId('basket', weekStart),
      kind: 'basket',
      imageKey: null,
      contest: { slotCount, valueLimitCents, houseProductIds },
    },
  ];
}

/** Schedules a weekly draw and a contest for each week around today. Each opens as the last closes. */
export async function loadDemoDraws(context: ServerContext): Promise<void> {
  const { db, clock } = context;
  const currentWeekStart = getWeekStart(getChainDate(context));
  const existingDraws = await db.selectFrom('draw').select('id').execute();
  const drawsByWeek = await Promise.all(
    WEEK_OFFSETS.map(offset => buildWeekDraws(context, addDays(currentWeekStart, 7 * offset))),
  );
  for (const draw of differenceBy(drawsByWeek.flat(), existingDraws, 'id')) {
    await createDraw(db, draw, clock.now());
  }
}
