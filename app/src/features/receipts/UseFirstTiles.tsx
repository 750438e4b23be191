import { radii, spacing } from '@punnet/brand/tokens';
import type { Perishable } from '@punnet/domain/receipts';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Thumbnail } from '../../components/Picture';
import { SectionHeader } from '../../components/SectionHeader';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStyles, useTheme } from '../../libs/theme';
import { PerishableSheet } from './PerishableSheet';
import { useUsageStatus } from './useUsageStatus';

const TILE_COUNT = 3;

function PerishableTile({ perishable }: { perishable: Perishable }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const status = useUsageStatus(perishable);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { product } = perishable;

  return (
    <>
      <Touchable
        label={`${product.name}, ${status.text}`}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.tile, { backgroundColor: colors[product.department] }]}
      >
        <Thumbnail image={product.image} width={56} />
        <View style={styles.caption}>
          <Text variant="smallStrong" numberOfLines={2} style={styles.captionText}>
            {product.name}
          </Text>
          <Text variant="smallStrong" color={status.color} style={styles.captionText}>
            {status.text}
          </Text>
        </View>
      </Touchable>
      {isSheetOpen && (
        <PerishableSheet perishable={perishable} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

/** The first few unused perishables under a heading, or nothing when there are none. */
export function UseFirstTiles({ perishables }: { perishables: Perishable[] }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unusedPerishables = perishables.filter(({ state }) => state === 'unused');

  if (unusedPerishables.length === 0) {
    return null;
  }
  return (
    <Column>
      <SectionHeader
        title={t('receipts.useFirst.title')}
        action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('UseFirst') }}
      />
      <View style={styles.tiles}>
        {unusedPerishables.slice(0, TILE_COUNT).map(perishable => (
          <PerishableTile
            key={perishable.receiptId + perishable.product.id}
            perishable={perishable}
          />
        ))}
      </View>
      <Text variant="small" color="muted">
        {t('receipts.useFirst.estimate')}
      </Text>
    </Column>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  tiles: {
    flexDirection: isLargeText ? 'column' : 'row',
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
  tile: {
    flex: isLargeText ? undefined : 1,
    flexDirection: isLargeText ? 'row' : 'column',
    alignItems: 'center',
    columnGap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.tile,
  },
  caption: { flexGrow: 1, flexShrink: 1, justifyContent: 'space-between' },
  captionText: { textAlign: isLargeText ? 'left' : 'center' },
}));
