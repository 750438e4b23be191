import { spacing } from '@punnet/brand/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../libs/network';
import { createStyles } from '../libs/theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export function OfflineBanner({ message }: { message?: string }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) {
    return null;
  }
  return (
    <Row role="alert" gap="sm" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={18} color="page" />
      <Text variant="smallStrong" color="page" style={styles.message}>
        {message ?? t('common.offlineBanner')}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: colors.ink,
  },
  message: { flexShrink: 1 },
}));
