import { radii, spacing } from '@punnet/brand/tokens';
import type { Suggestion } from '@punnet/domain/draws';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Panel } from '../../components/Panel';
import { Picture } from '../../components/Picture';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { ButtonPair } from '../../features/draws/ButtonPair';
import { createStyles } from '../../libs/theme';
import { useChain } from '../../services/useChain';
import type { Choice } from './SwipeCard';

interface SuggestionCardProps extends Suggestion {
  isActive: boolean;
  onChoose: (choice: Choice) => void;
}

export function SuggestionCard({
  product,
  reason,
  isActive,
  onChoose,
}: SuggestionCardProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatMoney } = useChain();
  const reasonText =
    reason.kind === 'purchased'
      ? t('draws.picker.reasons.purchased', { count: reason.purchaseCount })
      : t(`draws.picker.reasons.${reason.kind}`);

  return (
    <Panel tint={product.department} style={styles.card}>
      <Row>
        <Chip tone="page" label={reasonText} />
      </Row>
      <View style={styles.pictureFrame}>
        <Picture
          image={product.image}
          size="large"
          tint={product.department}
          style={styles.picture}
        />
      </View>
      <Column>
        <Row spread wrap>
          <Text variant="title">{product.name}</Text>
          <Text variant="price" color="brandText">
            {formatMoney(product.portionValueCents)}
          </Text>
        </Row>
        <Text color="muted">
          {[product.origin, product.portionLabel].filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <ButtonPair>
        <Button
          variant="outline"
          icon="close"
          label={t('draws.picker.skip')}
          isDisabled={!isActive}
          onPress={() => onChoose('skip')}
        />
        <Button
          icon="heart"
          label={t('draws.picker.add')}
          isDisabled={!isActive}
          onPress={() => onChoose('add')}
        />
      </ButtonPair>
    </Panel>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The border separates stacked cards of the same tint.
  card: { flexGrow: 1, borderRadius: radii.sheet, borderWidth: 1, borderColor: colors.page },
  pictureFrame: { flexGrow: 1, minHeight: 96 },
  picture: { flex: 1 },
}));
