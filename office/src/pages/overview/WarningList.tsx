import { Alert, Button, Stack, Typography } from '@mui/material';
import { addDays } from '@punnet/domain/calendar';
import type { Warning } from '@punnet/domain/office';
import type { ReactNode } from 'react';
import { Link } from 'react-router-dom';

const MAX_NAMED_STORE_COUNT = 3;

interface WarningText {
  problem: string;
  action: string;
  path: string;
}

function getOffersPath(week: string): string {
  return `/offers?${new URLSearchParams({ filter: JSON.stringify({ week }) })}`;
}

function getWarningTexts(weekStart: string): Record<Warning['code'], WarningText> {
  return {
    noStores: { problem: 'No stores yet', action: 'Add stores', path: '/stores' },
    noProducts: { problem: 'No products yet', action: 'Add products', path: '/products' },
    noOffersToday: {
      problem: 'No offers today',
      action: 'Add offers',
      path: getOffersPath(weekStart),
    },
    noOffersNextMonday: {
      problem: 'No offers for next Monday',
      action: 'Plan next week',
      path: getOffersPath(addDays(weekStart, 7)),
    },
    noContestNextWeek: {
      problem: 'No basket contest next week',
      action: 'Plan a contest',
      path: '/draws',
    },
    noDrawNextWeek: { problem: 'No draw next week', action: 'Plan a draw', path: '/draws' },
    noQuizNextWeek: { problem: 'No quiz next week', action: 'Write a quiz', path: '/quizzes' },
    noTillKey: { problem: 'No till key', action: 'Create a key', path: '/till-keys' },
    noPostcodes: {
      problem: 'No postcodes, which shoppers need to find the nearest store',
      action: 'Import postcodes',
      path: '/imports?kind=postcodes',
    },
  };
}

function describeStores(storeNames: string[]): string {
  const names = storeNames.slice(0, MAX_NAMED_STORE_COUNT).join(', ');
  const otherCount = storeNames.length - MAX_NAMED_STORE_COUNT;
  return otherCount > 0 ? `${names} and ${otherCount} more` : names;
}

interface WarningListProps {
  warnings: Warning[];
  weekStart: string;
}

export function WarningList({ warnings, weekStart }: WarningListProps): ReactNode {
  const texts = getWarningTexts(weekStart);
  return (
    <Stack component="section" sx={{ gap: 1, mt: 4 }}>
      <Typography variant="h2" sx={{ mb: 0.5 }}>
        To do
      </Typography>
      {warnings.length === 0 && (
        <Alert severity="success">
          Nothing: every store has offers today, and next week is ready.
        </Alert>
      )}
      {warnings.map(({ code, storeNames }) => (
        <Alert
          key={code}
          severity="warning"
          action={
            <Button component={Link} to={texts[code].path}>
              {texts[code].action}
            </Button>
          }
          sx={{ bgcolor: 'tokens.panel' }}
        >
          <strong>{texts[code].problem}</strong>
          {storeNames && ` in ${describeStores(storeNames)}`}
        </Alert>
      ))}
    </Stack>
  );
}
