import { formatNumber } from '@punnet/domain/format';
import { formatFaceValue } from '@punnet/domain/points';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Panel } from '../../components/Panel';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useChain } from '../../services/useChain';

interface NextVoucherPanelProps {
  points: number;
  children?: ReactNode;
}

export function NextVoucherPanel({ points, children }: NextVoucherPanelProps): ReactNode {
  const { t } = useTranslation();
  const { pointsPerVoucher, voucherValueCents, currency } = useChain();
  const title = t('rewards.nextVoucher', { value: formatFaceValue(voucherValueCents, currency) });

  return (
    <Panel>
      <Row spread wrap gap="xs">
        <Text variant="label">{title}</Text>
        <Text variant="price" color="brandText">
          {t('rewards.pointsOfTarget', {
            points: formatNumber(points),
            target: formatNumber(pointsPerVoucher),
          })}
        </Text>
      </Row>
      <ProgressBar label={title} fraction={points / pointsPerVoucher} />
      {children}
    </Panel>
  );
}
