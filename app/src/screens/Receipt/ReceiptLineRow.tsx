import { radii, spacing } from '@punnet/brand/tokens';
import { formatLineQuantity, type ReceiptLine } from '@punnet/domain/receipts';
import { useNavigation } from '@react-navigation/native';
import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountRow } from '../../components/AmountRow';
import { Icon, type IconName } from '../../components/Icon';
import { Thumbnail } from '../../components/Picture';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SavingText } from '../../features/receipts/SavingText';
import { createStyles } from '../../libs/theme';
import { useChain } from '../../services/useChain';

const kindIcons: Record<ReceiptLine['kind'], IconName> = {
  item: 'basket-outline',
  discount: 'pricetag-outline',
  deposit: 'sync-outline',
};

/** A refunded product is no longer in the kitchen, so it gets no tip. */
function getLineTip({ product, amountCents }: ReceiptLine): string | undefined {
  return amountCents < 0 ? undefined : product?.tips;
}

function useLineText(line: ReceiptLine): Record<'name' | 'detail' | 'amount' | 'label', string> {
  const { t } = useTranslation();
  const { formatMoney, currency } = useChain();
  const kindName = t(`receipts.lineKinds.${line.kind}`);

  const name = line.product?.name ?? (line.label || compact([kindName, line.code]).join(' '));
  const detail = compact([
    line.kind !== 'item' && line.label !== '' && kindName,
    line.kind === 'item' && line.amountCents < 0 && line.product && t('receipts.refunded'),
    formatLineQuantity(line, currency),
  ]).join(' · ');
  const amount = formatMoney(line.amountCents);
  const saving =
    line.savedCents > 0 && t('receipts.saved', { amount: formatMoney(line.savedCents) });
  const label = compact([name, detail, amount, saving, getLineTip(line)]).join(', ');
  return { name, detail, amount, label };
}

function LineTip({ tip }: { tip: string }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="xs">
      <Icon name="bulb-outline" size={15} color="brandText" />
      <Text variant="smallStrong" color="brandText" style={styles.tip}>
        {tip}
      </Text>
      <Icon name="chevron-forward" size={15} color="brandText" />
    </Row>
  );
}

export function ReceiptLineRow({ line }: { line: ReceiptLine }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, detail, amount, label } = useLineText(line);
  const { product } = line;
  const tip = getLineTip(line);

  const content = (
    <Column fill>
      <AmountRow amount={<Text variant="label">{amount}</Text>}>
        <Text variant="label">{name}</Text>
      </AmountRow>
      <AmountRow amount={line.kind === 'item' && <SavingText savedCents={line.savedCents} />}>
        {detail !== '' && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
      </AmountRow>
      {tip !== undefined && <LineTip tip={tip || t('products.tipsLink')} />}
    </Column>
  );

  if (!product) {
    return (
      <View accessible style={styles.row}>
        <View style={styles.iconBox}>
          <Icon name={kindIcons[line.kind]} color="muted" />
        </View>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      label={label}
      onPress={() => navigation.navigate('Product', { productId: product.id })}
      style={styles.row}
    >
      <Thumbnail image={product.image} tint={product.department} />
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  row: {
    flexDirection: 'row',
    alignItems: isLargeText ? 'flex-start' : 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  iconBox: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.panel,
  },
  tip: { flex: 1 },
}));
