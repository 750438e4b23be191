import { formatDate } from '@punnet/domain/format';
import { getRewardStatus, type Reward } from '@punnet/domain/rewards';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { Fact } from '../../components/Fact';
import { Headline } from '../../components/Headline';
import { HeroDrawing, HeroPicture, HeroScreen } from '../../components/HeroScreen';
import { Footer } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { ShowCardButton } from '../../features/card/ShowCardButton';
import { rewardDrawings } from '../../features/rewards/rewardDrawings';
import { useChain } from '../../services/useChain';
import { useChainToday } from '../../services/useServerTime';

export function RewardDetail({ reward }: { reward: Reward }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatInstant } = useChain();
  const status = getRewardStatus(reward, useChainToday());
  const isAvailable = status === 'available';
  const tint = isAvailable ? 'peach' : 'panel';

  const hero = reward.image ? (
    <HeroPicture image={reward.image} tint={tint} />
  ) : (
    <HeroDrawing source={rewardDrawings[reward.kind]} />
  );
  const footer = isAvailable && (
    <Footer>
      <ShowCardButton />
    </Footer>
  );

  return (
    <HeroScreen title={reward.title} tint={tint} hero={hero} footer={footer}>
      <Column gap="sm">
        <Row wrap gap="sm">
          <Chip label={t(`rewards.kinds.${reward.kind}`)} />
          <Chip tone={isAvailable ? 'good' : 'neutral'} label={t(`rewards.statuses.${status}`)} />
        </Row>
        <Headline title={reward.title} message={t(`rewards.sources.${reward.source}`)} />
      </Column>
      {isAvailable && (
        <Fact
          icon="scan-outline"
          label={
            reward.storeName
              ? t('rewards.howToCollect', { store: reward.storeName })
              : t('rewards.howToUse')
          }
          value={reward.isAutomatic ? t('rewards.automatic') : t('rewards.onRequest')}
        />
      )}
      {reward.usedAt ? (
        <Fact
          icon="checkmark"
          label={t('rewards.statuses.used')}
          value={formatInstant(reward.usedAt, 'dayMonthYearTime')}
        />
      ) : (
        <Fact
          icon="calendar-outline"
          label={t('rewards.lastDay')}
          value={formatDate(reward.expiresAt, 'dayMonthYear')}
        />
      )}
      {reward.valueCents !== null && (
        <Fact
          icon="pricetag-outline"
          label={t('rewards.value')}
          value={formatMoney(reward.valueCents)}
        />
      )}
      {reward.contents.length > 0 && (
        <Fact
          icon="basket-outline"
          label={t('rewards.contents')}
          value={reward.contents.join('\n')}
        />
      )}
    </HeroScreen>
  );
}
