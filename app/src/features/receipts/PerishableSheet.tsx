import type { Perishable, UsageState } from '@punnet/domain/receipts';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Thumbnail } from '../../components/Picture';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useChainToday } from '../../services/useServerTime';
import { formatBestBy, formatRelativeDay } from './receiptText';
import { useSetUsageState } from './useSetUsageState';

interface PerishableSheetProps {
  perishable: Perishable;
  onClose: () => void;
}

export function PerishableSheet({ perishable, onClose }: PerishableSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useChainToday();
  const setUsageState = useSetUsageState();
  const { product, purchasedOn, bestBy } = perishable;
  const isUnused = perishable.state === 'unused';

  function chooseState(state: UsageState): void {
    onClose();
    setUsageState(perishable, state);
  }

  function openTips(): void {
    onClose();
    navigation.navigate('Product', { productId: product.id });
  }

  return (
    <BottomSheet title={product.name} onClose={onClose}>
      <Row gap="md">
        <Thumbnail image={product.image} tint={product.department} width={64} />
        <Column fill>
          <Text variant="label">
            {t('receipts.useFirst.bought', { day: formatRelativeDay(purchasedOn, today, t) })} ·{' '}
            {formatBestBy(bestBy, today, t)}
          </Text>
          {product.freezerMonths !== null && (
            <Text variant="small" color="muted">
              {t('receipts.useFirst.freezerLife', { count: product.freezerMonths })}
            </Text>
          )}
        </Column>
      </Row>
      {isUnused ? (
        <Button
          icon="checkmark"
          label={t('receipts.useFirst.markUsed')}
          onPress={() => chooseState('used')}
        />
      ) : (
        <Button label={t('receipts.useFirst.putBack')} onPress={() => chooseState('unused')} />
      )}
      {isUnused && product.freezerMonths !== null && (
        <Button
          variant="outline"
          icon="snow-outline"
          label={t('receipts.useFirst.markFrozen')}
          onPress={() => chooseState('frozen')}
        />
      )}
      <Button variant="link" label={t('receipts.useFirst.showTips')} onPress={openTips} />
    </BottomSheet>
  );
}
