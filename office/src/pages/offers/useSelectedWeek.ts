import { dateSchema } from '@punnet/domain/api';
import { getWeekStart } from '@punnet/domain/calendar';
import { useListContext } from 'react-admin';

import { useSession } from '../../api/session';

/** The Monday of the week that the list of offers shows. */
export function useSelectedWeek(): string {
  const { today } = useSession();
  const { week } = useListContext().filterValues as { week?: string };
  return getWeekStart(dateSchema.catch(today).parse(week));
}
