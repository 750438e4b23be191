import { spacing } from '@punnet/brand/tokens';
import { moment } from '@punnet/domain/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { createStyles } from '../../libs/theme';

interface SeasonStripProps {
  seasonMonths: number[];
  currentMonth: number;
}

export function SeasonStrip({ seasonMonths, currentMonth }: SeasonStripProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const months = moment.months().map((name, index) => ({
    name,
    isInSeason: seasonMonths.includes(index + 1),
    isCurrent: index + 1 === currentMonth,
  }));
  const seasonNames = months.filter(month => month.isInSeason).map(month => month.name);

  return (
    <Row
      accessible
      role="img"
      aria-label={t('products.seasonLabel', { months: seasonNames.join(', ') })}
      wrap
      gap="xs"
    >
      {months.map(({ name, isInSeason, isCurrent }) => (
        <View
          key={name}
          style={[styles.month, isInSeason && styles.inSeason, isCurrent && styles.current]}
        >
          <Text
            variant={isInSeason ? 'smallStrong' : 'small'}
            color={isInSeason ? 'good' : 'muted'}
          >
            {name.charAt(0)}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  month: {
    flexGrow: 1,
    // Large text makes two rows of six.
    flexBasis: isLargeText ? '14%' : 0,
    alignItems: 'center',
    paddingVertical: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: spacing.sm,
    backgroundColor: colors.panel,
  },
  inSeason: { backgroundColor: colors.produce },
  current: { borderColor: colors.ink },
}));
