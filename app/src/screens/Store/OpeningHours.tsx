import { spacing } from '@punnet/brand/tokens';
import { formatDate } from '@punnet/domain/format';
import {
  type DayHours,
  listLaterExceptions,
  listWeekHours,
  type StoreSchedule,
} from '@punnet/domain/stores';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Panel } from '../../components/Panel';
import { SectionHeader } from '../../components/SectionHeader';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useOpeningStatus } from '../../features/stores/OpeningStatusText';
import { createStyles } from '../../libs/theme';
import { useToday } from '../../services/useServerTime';

const MAX_LATER_EXCEPTION_COUNT = 3;

interface DayRowProps {
  title: string;
  day: DayHours;
  isToday?: boolean;
  /** The store won't open again on this day. */
  hasClosed?: boolean;
}

function DayRow({ title, day, isToday = false, hasClosed = false }: DayRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const variant = isToday ? 'bodyStrong' : 'body';
  const hours = day.ranges.map(range => `${range.open}–${range.close}`).join('\n');
  const lastRange = day.ranges.at(-1);

  return (
    <View accessible style={styles.row}>
      <Column style={styles.day}>
        <Text variant={variant}>{title}</Text>
        {day.exceptionLabel !== undefined && (
          <Text variant="smallStrong" color="brandText">
            {day.exceptionLabel || t('stores.specialHours')}
          </Text>
        )}
        {hasClosed && lastRange && (
          <Text variant="small" color="muted">
            {t('stores.closedSince', { time: lastRange.close })}
          </Text>
        )}
      </Column>
      <Text variant={variant} color={isToday ? 'ink' : 'muted'} style={styles.hours}>
        {hours || t('stores.closed')}
      </Text>
    </View>
  );
}

export function OpeningHours({ store }: { store: StoreSchedule }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const today = useToday(store.timeZone);
  const status = useOpeningStatus(store);
  const laterExceptions = listLaterExceptions(store, today).slice(0, MAX_LATER_EXCEPTION_COUNT);

  return (
    <Column>
      <SectionHeader title={t('stores.hours')} />
      <Panel>
        {listWeekHours(store, today).map(day => (
          <DayRow
            key={day.date}
            title={day.date === today ? t('stores.today') : formatDate(day.date, 'weekday')}
            day={day}
            isToday={day.date === today}
            hasClosed={day.date === today && status.kind === 'closedToday'}
          />
        ))}
        {laterExceptions.length > 0 && (
          <Column gap="sm" style={styles.laterExceptions}>
            <Text role="heading" variant="capitals" color="muted">
              {t('stores.laterHours')}
            </Text>
            {laterExceptions.map(day => (
              <DayRow key={day.date} title={formatDate(day.date, 'weekdayDayMonth')} day={day} />
            ))}
          </Column>
        )}
      </Panel>
    </Column>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  row: { flexDirection: isLargeText ? 'column' : 'row', columnGap: spacing.md },
  day: isLargeText ? {} : { flex: 1 },
  hours: { fontVariant: ['tabular-nums'] },
  laterExceptions: {
    marginTop: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}));
