import { addDays, getInstantAt, getLocalDate, MINUTE_MS } from '@punnet/domain/calendar';
import { type GiftSchedule, isCampaignDay } from '@punnet/domain/gifts';

import { getChainDate } from '../chain/chainDate';
import type { ServerContext } from '../platform/context';

/** A row can commit after one with a later timestamp, so each pass rereads this interval. */
const OVERLAP_MS = 5 * MINUTE_MS;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/** The columns of gift_campaign that record how far its delivery has come. */
interface Progress {
  dueOn: string | null;
  cursorAt: Date;
  cursorId: string;
}

function createProgress(schedule: GiftSchedule, date: string, cursorAt = new Date(0)): Progress {
  return { dueOn: isCampaignDay(schedule, date) ? date : null, cursorAt, cursorId: NIL_UUID };
}

/** A campaign never covers the days before it was scheduled. */
export function getInitialProgress(context: ServerContext, schedule: GiftSchedule): Progress {
  const today = getChainDate(context);
  const firstDay = schedule.startsOn > today ? schedule.startsOn : today;
  if (schedule.trigger === 'firstPurchase') {
    const dayStart = getInstantAt(firstDay, '00:00', context.settings.chain.timeZone);
    return createProgress(schedule, firstDay, dayStart);
  }
  return createProgress(schedule, firstDay);
}

/** Where the next pass starts, once every recipient up to now has the gift. */
export function getProgressAfterPass(
  { clock, settings }: ServerContext,
  campaign: GiftSchedule & { dueOn: string },
): Progress {
  if (campaign.trigger === 'anniversary') {
    return createProgress(campaign, addDays(campaign.dueOn, 1));
  }
  const { timeZone } = settings.chain;
  const dayStart = getInstantAt(campaign.dueOn, '00:00', timeZone);
  const cursorAt = new Date(Math.max(dayStart.getTime(), clock.now().getTime() - OVERLAP_MS));
  return createProgress(campaign, getLocalDate(cursorAt, timeZone), cursorAt);
}
