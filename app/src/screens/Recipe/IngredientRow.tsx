import { sizes, spacing } from '@punnet/brand/tokens';
import type { Offer } from '@punnet/domain/offers';
import { formatIngredientAmount, type Ingredient } from '@punnet/domain/recipes';
import { useNavigation } from '@react-navigation/native';
import compact from 'lodash/compact';
import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { DiscountBadge } from '../../features/offers/DiscountBadge';
import { createStyles } from '../../libs/theme';

const CHEVRON_SIZE = 16;

interface IngredientRowProps {
  ingredient: Ingredient;
  offer: Offer | undefined;
  isPurchased: boolean;
}

/** Opens the ingredient's product, where it links to one. */
export function IngredientRow({ ingredient, offer, isPurchased }: IngredientRowProps): ReactNode {
  const { productId } = ingredient;
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = upperFirst(ingredient.name);
  const amount = formatIngredientAmount(ingredient) ?? t('recipes.toTaste');
  const hasOfferBadge = offer !== undefined && !isPurchased;

  const content = (
    <>
      <Row fill wrap gap="sm">
        <Text variant="bodyMedium" style={styles.name}>
          {name}
        </Text>
        {isPurchased && <Chip tone="good" label={t('recipes.bought')} />}
        {hasOfferBadge && <DiscountBadge offer={offer} />}
      </Row>
      <Text color="muted" align="right" style={styles.amount}>
        {amount}
      </Text>
    </>
  );

  if (productId === null) {
    return (
      <View accessible style={[styles.row, styles.unlinkedRow]}>
        {content}
      </View>
    );
  }
  const labelParts = [
    name,
    amount,
    isPurchased && t('recipes.bought'),
    hasOfferBadge && t('recipes.onOffer'),
  ];
  return (
    <Touchable
      label={compact(labelParts).join(', ')}
      onPress={() => navigation.navigate('Product', { productId })}
      style={styles.row}
    >
      {content}
      <Icon name="chevron-forward" size={CHEVRON_SIZE} color="muted" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  unlinkedRow: { paddingRight: CHEVRON_SIZE + spacing.sm },
  name: { flexShrink: 1 },
  amount: { maxWidth: '45%' },
}));
