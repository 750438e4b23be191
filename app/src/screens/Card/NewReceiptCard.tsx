import ReceiptDrawing from '@punnet/brand/drawings/receipt.svg';
import { MINUTE_MS, SECOND_MS } from '@punnet/domain/calendar';
import { receiptRoutes } from '@punnet/domain/receipts';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, useWindowDimensions } from 'react-native';

import { Drawing } from '../../components/Drawing';
import { useToast } from '../../components/Toast';
import { WideCard } from '../../components/WideCard';
import { formatPointsEarned } from '../../features/points/pointsText';
import { useIsOnline } from '../../libs/network';
import { useTheme } from '../../libs/theme';
import { useChangeEffect } from '../../libs/useChangeEffect';
import { useApiQuery } from '../../services/apiQueries';
import { useIsScreenActive } from '../../services/useActiveEffect';
import { useChain } from '../../services/useChain';
import { useServerTime } from '../../services/useServerTime';

const POLL_INTERVAL_MS = 3 * SECOND_MS;
const DISPLAY_DURATION_MS = 15 * MINUTE_MS;
const TALL_WINDOW_MIN_HEIGHT = 760;

function useIsBelowFold(): boolean {
  const { isLargeText } = useTheme();
  const { height } = useWindowDimensions();
  return isLargeText || height < TALL_WINDOW_MIN_HEIGHT;
}

/** Watches for a receipt while the card is on screen, and shows it for a while. */
export function NewReceiptCard(): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useChain();
  const navigation = useNavigation();
  const toast = useToast();
  const now = useServerTime();
  const isActive = useIsScreenActive();
  const isBelowFold = useIsBelowFold();
  const isOnline = useIsOnline();
  const refetchInterval = isActive && isOnline && POLL_INTERVAL_MS;
  const { data } = useApiQuery(receiptRoutes.getLatestReceipt, {}, { refetchInterval });
  const receipt = data?.receipt;
  const isNew = receipt && now - Date.parse(receipt.receivedAt) < DISPLAY_DURATION_MS;

  function openReceipt(receiptId: string): void {
    navigation.navigate('Receipt', { receiptId });
  }

  useChangeEffect(receipt, () => {
    if (!isNew || !isActive) {
      return;
    }
    if (isBelowFold) {
      const action = { label: t('receipts.open'), onPress: () => openReceipt(receipt.id) };
      toast.show({ message: t('receipts.arrived'), action });
    } else {
      AccessibilityInfo.announceForAccessibility(t('receipts.arrived'));
    }
  });

  if (!isNew) {
    return null;
  }
  const amount = formatMoney(Math.abs(receipt.totalCents));
  const total = receipt.totalCents < 0 ? t('receipts.amountBack', { amount }) : amount;
  return (
    <WideCard
      isHighlighted
      art={<Drawing source={ReceiptDrawing} width={48} />}
      eyebrow={t('receipts.newReceipt')}
      title={`${total} · ${formatPointsEarned(receipt.pointsEarned, t)}`}
      detail={receipt.storeName}
      onPress={() => openReceipt(receipt.id)}
    />
  );
}
