import type { Offer } from '@punnet/domain/offers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';

export function DiscountBadge({ offer }: { offer: Pick<Offer, 'discountPct'> }): ReactNode {
  const { t } = useTranslation();
  const percent = offer.discountPct;
  return (
    <Chip
      tone="brand"
      label={percent > 0 ? t('offers.discount', { percent }) : t('offers.detailTitle')}
    />
  );
}
