import type { Draw } from '@punnet/domain/draws';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../components/Text';
import { useIsOnline } from '../../libs/network';

interface EntryNoteProps {
  draw: Draw;
  /** The button enters the house basket, not one that the member has filled. */
  usesHouseBasket?: boolean;
}

/** Goes beside a button that enters: what entering accepts, or why it is disabled. */
export function EntryNote({ draw, usesHouseBasket = false }: EntryNoteProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const termsKey = usesHouseBasket ? 'draws.acceptRulesWithHouseBasket' : 'draws.acceptRules';
  return (
    <Text variant="small" color="muted" align="center">
      {isOnline ? t(termsKey, { age: draw.minimumAge }) : t('draws.offlineMessage')}
    </Text>
  );
}
