import {
  CLAIM_PERIOD_DAYS,
  COLLECTION_PERIOD_DAYS,
  type Draw,
  RESERVE_COUNT,
} from '@punnet/domain/draws';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Headline } from '../../components/Headline';
import { QueryView } from '../../components/QueryView';
import { Screen, ScrollBody } from '../../components/Screen';
import { ListSkeleton } from '../../components/Skeleton';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Toolbar } from '../../components/Toolbar';
import { useDraw } from '../../features/draws/useDraws';
import type { ScreenProps } from '../../libs/routes';
import { useChain } from '../../services/useChain';
import { RecordPanel } from './RecordPanel';

const SECTIONS = [
  'promoter',
  'eligibility',
  'cost',
  'winners',
  'basket',
  'method',
  'claim',
  'data',
] as const;

function RuleSections({ draw }: { draw: Draw }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant, formatMoney, timeZone } = useChain();
  const { contest, promoter, minimumAge, winnerCount } = draw;
  const terms = {
    promoter,
    minimumAge,
    winnerCount,
    timeZone,
    opensAt: formatInstant(draw.opensAt, 'dayMonthYearTime'),
    closesAt: formatInstant(draw.closesAt, 'dayMonthYearTime'),
    slotCount: contest?.slotCount,
    valueLimit: contest && formatMoney(contest.valueLimitCents),
    reserveCount: RESERVE_COUNT,
    claimDayCount: CLAIM_PERIOD_DAYS,
    collectionDayCount: COLLECTION_PERIOD_DAYS,
  };

  return SECTIONS.filter(section => section !== 'basket' || contest).map(section => (
    <Column key={section} gap="xs">
      <Text role="heading" variant="heading">
        {t(`draws.rules.${section}Title`)}
      </Text>
      <Text>{t(`draws.rules.${section}Text`, terms)}</Text>
    </Column>
  ));
}

export function DrawRulesScreen({ route }: ScreenProps<'DrawRules'>): ReactNode {
  const { t } = useTranslation();
  const query = useDraw(route.params.drawId);
  return (
    <Screen toolbar={<Toolbar title={t('draws.rules.title')} />}>
      <QueryView query={query} skeleton={<ListSkeleton />}>
        {({ draw }) => (
          <ScrollBody onRefresh={query.refetch}>
            <Headline title={draw.prize} message={t('draws.rules.introduction')} />
            <RuleSections draw={draw} />
            <RecordPanel draw={draw} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
