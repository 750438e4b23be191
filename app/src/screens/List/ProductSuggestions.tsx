import { radii, spacing } from '@punnet/brand/tokens';
import { filterProducts, type Product } from '@punnet/domain/products';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Thumbnail } from '../../components/Picture';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useCatalogue } from '../../features/products/useCatalogue';
import { createStyles } from '../../libs/theme';

const MIN_QUERY_LENGTH = 2;
const MAX_SUGGESTIONS = 6;

interface ProductSuggestionsProps {
  query: string;
  onSelect: (product: Product) => void;
}

export function ProductSuggestions({ query, onSelect }: ProductSuggestionsProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const catalogue = useCatalogue().data ?? [];
  const products = query.length < MIN_QUERY_LENGTH ? [] : filterProducts(catalogue, { q: query });

  if (products.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.content}
    >
      {products.slice(0, MAX_SUGGESTIONS).map(product => (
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
  content: { gap: spacing.sm },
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
