import { spacing } from '@punnet/brand/tokens';
import { SECOND_MS } from '@punnet/domain/calendar';
import type { Card } from '@punnet/domain/card';
import { formatNumber } from '@punnet/domain/format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice } from '../../components/Notice';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Ticket } from '../../components/Ticket';
import { useCard } from '../../features/card/CardProvider';
import { useIsOnline } from '../../libs/network';
import { useChain } from '../../services/useChain';
import { useMember } from '../../services/useMember';
import { useServerTime } from '../../services/useServerTime';
import { CardNumberPanel } from './CardNumberPanel';
import { QrCodePanel } from './QrCodePanel';

function CardStub({ points }: { points: number }): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  return (
    <Row gap="md" style={styles.stub}>
      <Column accessible fill>
        <Text variant="capitals" color="onBrand">
          {t('card.member')}
        </Text>
        <Text variant="title" color="onBrand" numberOfLines={1}>
          {member?.firstName}
        </Text>
      </Column>
      <Column accessible>
        <Text variant="display" color="onBrand" align="right">
          {formatNumber(points)}
        </Text>
        <Text variant="capitals" color="onBrand" align="right">
          {t('card.pointsUnit', { count: points })}
        </Text>
      </Column>
    </Row>
  );
}

export function CardTicket({ card }: { card: Card }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useChain();
  const { token, error, refresh } = useCard();
  const isOnline = useIsOnline();
  const now = useServerTime(5 * SECOND_MS);
  const isTokenValid = token !== null && now < Date.parse(token.expiresAt);
  const canRefresh = isOnline && !error;

  return (
    <>
      <Ticket tint="brand" stub={<CardStub points={card.points} />}>
        <Column gap="md" style={styles.body}>
          {isTokenValid ? (
            <QrCodePanel token={token.token} cardNumber={card.number} />
          ) : (
            <CardNumberPanel
              cardNumber={card.number}
              isFetchingCode={canRefresh}
              onRetry={refresh}
            />
          )}
        </Column>
      </Ticket>
      {isTokenValid && !canRefresh && (
        <Notice
          icon="time-outline"
          message={t('card.validOffline', {
            time: formatInstant(token.expiresAt, 'weekdayDayMonthTime'),
          })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stub: { paddingHorizontal: spacing.lg, paddingVertical: spacing.gutter },
  body: { alignItems: 'center', padding: spacing.gutter },
});
