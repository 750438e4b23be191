import { addDays, moment } from '../calendar';
import type { GiftCampaignInput } from './inputSchemas';
import type { UpcomingGift } from './schemas';

/** How long before its date a gift to all members is announced. */
const ANNOUNCEMENT_DAYS = 30;

export type GiftSchedule = Pick<GiftCampaignInput, 'trigger' | 'startsOn' | 'endsOn'>;

interface Membership {
  joinedOn: string;
  hasPurchased: boolean;
}

export function isCampaignDay({ trigger, startsOn, endsOn }: GiftSchedule, date: string): boolean {
  const lastDay = trigger === 'date' ? startsOn : endsOn;
  return date >= startsOn && (lastDay === null || date <= lastDay);
}

/** The joining days, as `MM-DD`, whose anniversary is `date`. */
export function listAnniversaryDays(date: string): string[] {
  const monthDay = date.slice(5);
  const replacesLeapDay = monthDay === '02-28' && !moment.utc(date).isLeapYear();
  return replacesLeapDay ? [monthDay, '02-29'] : [monthDay];
}

/** The first anniversary of `joinedOn` that is not before `earliestDate`. */
function getNextAnniversary(joinedOn: string, earliestDate: string): string {
  for (let yearCount = 1; ; yearCount += 1) {
    // moment maps 29 February to the 28th in a common year.
    const anniversary = moment.utc(joinedOn).add(yearCount, 'years').format('YYYY-MM-DD');
    if (anniversary >= earliestDate) {
      return anniversary;
    }
  }
}

/** When a member gets a campaign's next gift. Undefined if there is none to announce. */
export function findUpcomingGift(
  schedule: GiftSchedule,
  { joinedOn, hasPurchased }: Membership,
  today: string,
): Pick<UpcomingGift, 'date'> | undefined {
  switch (schedule.trigger) {
    case 'firstPurchase':
      return !hasPurchased && isCampaignDay(schedule, today) ? { date: null } : undefined;
    case 'anniversary': {
      const date = getNextAnniversary(joinedOn, addDays(today, 1));
      return isCampaignDay(schedule, date) ? { date } : undefined;
    }
    case 'date': {
      const date = schedule.startsOn;
      return date > today && date <= addDays(today, ANNOUNCEMENT_DAYS) ? { date } : undefined;
    }
  }
}
