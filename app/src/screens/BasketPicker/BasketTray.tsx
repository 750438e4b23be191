import { radii, sizes } from '@punnet/brand/tokens';
import { findExceededLimit, getBasketValueCents } from '@punnet/domain/draws';
import times from 'lodash/times';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { FieldError } from '../../components/FieldError';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Thumbnail } from '../../components/Picture';
import { Footer } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { Crate } from '../../features/draws/Crate';
import { createStyles, useTheme } from '../../libs/theme';
import { useAnnouncement } from '../../libs/useAnnouncement';
import { useChain } from '../../services/useChain';
import type { Basket } from './useBasket';
import { useIsCompact } from './useIsCompact';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

const THUMBNAIL_WIDTH = 40;

function BasketSlots({ basket }: { basket: Basket }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.slots}
    >
      {basket.products.map(({ id, name, image, department }) => (
        <Touchable
          key={id}
          label={t('draws.picker.removeProduct', { name })}
          onPress={() => basket.skipProduct(id)}
          style={styles.slot}
        >
          <Thumbnail image={image} tint={department} width={THUMBNAIL_WIDTH} />
          <View style={styles.removeBadge}>
            <Icon name="close" size={12} color="page" />
          </View>
        </Touchable>
      ))}
      {times(basket.limits.slotCount - basket.products.length, index => (
        <View key={index} style={styles.slot}>
          <View style={styles.emptySlot} />
        </View>
      ))}
    </ScrollView>
  );
}

function BasketTotals({ basket: { products, limits } }: { basket: Basket }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useChain();
  const value = formatMoney(getBasketValueCents(products));
  const valueLimit = formatMoney(limits.valueLimitCents);
  const exceededLimit = findExceededLimit(products, limits);
  const pickedCountText = t('draws.picker.pickedCount', {
    pickedCount: products.length,
    slotCount: limits.slotCount,
  });
  useAnnouncement(pickedCountText);

  return (
    <Column fill accessible>
      <Text variant="label">{pickedCountText}</Text>
      <Text variant="small" color="muted">
        {t('draws.picker.value', { value, valueLimit })}
      </Text>
      <FieldError
        message={exceededLimit && t(`draws.picker.limits.${exceededLimit}`, { valueLimit })}
      />
    </Column>
  );
}

interface BasketTrayProps {
  basket: Basket;
  submitButton: ReactNode;
  note: ReactNode;
}

export function BasketTray({ basket, submitButton, note }: BasketTrayProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const isCompact = useIsCompact();
  const isKeyboardVisible = useIsKeyboardVisible();
  const undoButton = (
    <IconButton
      label={t('draws.picker.undo')}
      icon="arrow-undo-outline"
      fill="panel"
      isDisabled={!basket.canUndo}
      onPress={basket.undoChange}
    />
  );

  if (isKeyboardVisible) {
    return (
      <Footer>
        <Row>
          <BasketTotals basket={basket} />
        </Row>
      </Footer>
    );
  }
  return (
    <Footer>
      <Row gap="md">
        {!isLargeText && <Crate products={basket.products} width={60} />}
        <BasketTotals basket={basket} />
        {undoButton}
      </Row>
      <Row gap="sm">
        <BasketSlots basket={basket} />
        {isCompact && submitButton}
      </Row>
      {!isCompact && submitButton}
      {note}
    </Footer>
  );
}

const useStyles = createStyles(({ colors }) => ({
  slots: { flexGrow: 1, justifyContent: 'space-between' },
  slot: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeBadge: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 14,
    height: 14,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.muted,
  },
  emptySlot: {
    width: THUMBNAIL_WIDTH,
    height: THUMBNAIL_WIDTH,
    borderRadius: radii.input,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.muted,
    opacity: 0.5,
  },
}));
