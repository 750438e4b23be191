import { formatFaceValue } from '@punnet/domain/points';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressBar } from '../../components/ProgressBar';
import { SectionHeader } from '../../components/SectionHeader';
import { Column } from '../../components/Stack';
import { useChain } from '../../services/useChain';

export function VoucherProgress({ points }: { points: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pointsPerVoucher, voucherValueCents, currency } = useChain();
  const title = t('card.pointsToVoucher', {
    count: Math.max(pointsPerVoucher - points, 0),
    value: formatFaceValue(voucherValueCents, currency),
  });

  return (
    <Column>
      <SectionHeader
        title={title}
        titleVariant="label"
        action={{
          label: t('card.history.link'),
          onPress: () => navigation.navigate('PointsHistory'),
        }}
      />
      <ProgressBar label={title} fraction={points / pointsPerVoucher} />
    </Column>
  );
}
