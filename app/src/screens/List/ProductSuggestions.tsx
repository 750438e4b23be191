import { radii, spacing } from '@punnet/brand/tokens';
import { suggestProducts } from '@punnet/domain/list';
import type { Product } from '@punnet/domain/products';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Thumbnail } from '../../components/Picture';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useCatalogue } from '../../features/products/useCatalogue';
import { createStyles } from '../../libs/theme';

interface ProductSuggestionsProps {
  query: string;
  onSelect: (product: Product) => void;
}

export function ProductSuggestions({ query, onSelect }: ProductSuggestionsProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const products = suggestProducts(useCatalogue().data ?? [], query);

  if (products.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {products.map(product => (
        <Touchable
          key={product.id}
          label={t('list.addProduct', { name: product.name })}
          onPress={() => onSelect(product)}
          style={styles.suggestion}
        >
          <Thumbnail image={product.image} tint={product.department} width={34} />
          <Text variant="label">{product.name}</Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strip: { marginHorizontal: -spacing.gutter },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.tile,
  },
}));
