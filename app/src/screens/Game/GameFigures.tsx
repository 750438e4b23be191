import { formatNumber } from '@punnet/domain/format';
import type { GameTerms } from '@punnet/domain/game';
import { formatFaceValue } from '@punnet/domain/points';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Figures } from '../../components/Figures';
import { useChain } from '../../services/useChain';

interface GameFiguresProps {
  terms: GameTerms;
  playsLeft: number;
}

export function GameFigures({ terms, playsLeft }: GameFiguresProps): ReactNode {
  const { t } = useTranslation();
  const { currency } = useChain();
  const odds = t('game.odds', { total: formatNumber(terms.winOneIn) });
  return (
    <Figures
      figures={[
        { value: formatNumber(playsLeft), label: t('game.playsLabel', { count: playsLeft }) },
        { value: odds, label: t('game.oddsLabel') },
        {
          value: formatFaceValue(terms.voucherValueCents, currency),
          label: t('game.voucherLabel'),
        },
      ]}
    />
  );
}
