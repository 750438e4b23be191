import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../components/Text';
import { useChain } from '../../services/useChain';

/** Renders nothing unless something was saved. */
export function SavingText({ savedCents }: { savedCents: number }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useChain();
  return (
    savedCents > 0 && (
      <Text variant="smallStrong" color="good">
        {t('receipts.saved', { amount: formatMoney(savedCents) })}
      </Text>
    )
  );
}
