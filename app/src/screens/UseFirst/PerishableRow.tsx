import { spacing } from '@punnet/brand/tokens';
import type { Perishable } from '@punnet/domain/receipts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { Thumbnail } from '../../components/Picture';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatRelativeDay } from '../../features/receipts/receiptText';
import { useSetUsageState } from '../../features/receipts/useSetUsageState';
import { useUsageStatus } from '../../features/receipts/useUsageStatus';
import { createStyles } from '../../libs/theme';
import { useChainToday } from '../../services/useServerTime';

interface PerishableRowProps {
  perishable: Perishable;
  onPress: () => void;
}

export function PerishableRow({ perishable, onPress }: PerishableRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const status = useUsageStatus(perishable);
  const setUsageState = useSetUsageState();
  const { product, purchasedOn, state } = perishable;
  const day = formatRelativeDay(purchasedOn, useChainToday(), t);
  const boughtText = t('receipts.useFirst.bought', { day });

  return (
    <Row gap="xs" style={styles.row}>
      <Touchable
        label={`${product.name}, ${status.text}, ${boughtText}`}
        onPress={onPress}
        style={styles.summary}
      >
        <Thumbnail image={product.image} tint={product.department} />
        <Column fill>
          <Text variant="label">{product.name}</Text>
          <Text variant="small" color="muted">
            <Text variant="smallStrong" color={status.color}>
              {status.text}
            </Text>{' '}
            · {boughtText}
          </Text>
        </Column>
      </Touchable>
      {state === 'unused' ? (
        <IconButton
          label={`${t('receipts.useFirst.markUsed')}: ${product.name}`}
          icon="checkmark"
          fill="panel"
          onPress={() => setUsageState(perishable, 'used')}
        />
      ) : (
        <IconButton
          label={`${t('receipts.useFirst.putBack')}: ${product.name}`}
          icon="arrow-undo-outline"
          fill="panel"
          onPress={() => setUsageState(perishable, 'unused')}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { paddingVertical: spacing.sm, borderBottomWidth: 1, borderBottomColor: colors.hairline },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));
