import FullCrateDrawing from '@punnet/brand/drawings/crate-full.svg';
import StopwatchDrawing from '@punnet/brand/drawings/stopwatch.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { DetailSkeleton } from '../../components/Skeleton';
import { Toolbar } from '../../components/Toolbar';
import { MembersOnly } from '../../features/account/MembersOnly';
import { useDraw } from '../../features/draws/useDraws';
import type { ScreenProps } from '../../libs/routes';
import { useMember } from '../../services/useMember';
import { BasketPicker } from './BasketPicker';

export function BasketPickerScreen({ route, navigation }: ScreenProps<'BasketPicker'>): ReactNode {
  const { t } = useTranslation();
  const { drawId } = route.params;
  const member = useMember();
  const query = useDraw(drawId);
  const rulesButton = (
    <IconButton
      label={t('draws.rules.title')}
      icon="information-circle-outline"
      onPress={() => navigation.navigate('DrawRules', { drawId })}
    />
  );

  return (
    <Screen toolbar={<Toolbar title={t('draws.picker.title')} action={rulesButton} />}>
      <MembersOnly
        drawing={FullCrateDrawing}
        title={t('draws.banner.contestTitle')}
        message={t('draws.picker.guestMessage')}
      >
        <QueryView query={query} skeleton={<DetailSkeleton />}>
          {({ draw, entry }) =>
            member && draw.contest && draw.status === 'open' ? (
              <BasketPicker
                key={drawId}
                memberId={member.id}
                draw={draw}
                entry={entry}
                limits={draw.contest}
                onSaved={() => navigation.popTo('Draw', { drawId })}
              />
            ) : (
              <EmptyState
                drawing={StopwatchDrawing}
                title={t('draws.picker.notOpenTitle')}
                message={t('draws.picker.notOpenMessage')}
              >
                <Button
                  label={t('draws.picker.showDraws')}
                  onPress={() => navigation.popTo('Draws')}
                />
              </EmptyState>
            )
          }
        </QueryView>
      </MembersOnly>
    </Screen>
  );
}
