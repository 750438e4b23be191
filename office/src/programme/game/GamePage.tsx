import { Alert, Box, Typography } from '@mui/material';
import { formatDate, formatNumber } from '@punnet/domain/format';
import {
  type GameSettingsInput,
  gameSettingsInputSchema,
  PLAYS_PER_DAY,
} from '@punnet/domain/game';
import { type OfficeGame, officeGameRoutes } from '@punnet/domain/office';
import get from 'lodash/get.js';
import type { ReactNode } from 'react';
import { BooleanInput, Form, NumberInput, SaveButton } from 'react-admin';
import { useWatch } from 'react-hook-form';

import { useRouteMutation, useRouteQuery } from '../../api/hooks';
import { FormRow, FormSection } from '../../components/FormSection';
import { LoadState } from '../../components/LoadState';
import { Page } from '../../components/Page';
import { PlainTable } from '../../components/PlainTable';
import { Money } from '../../components/values';
import { createResolver } from '../../inputs/createResolver';
import { MoneyInput } from '../../inputs/MoneyInput';

const DEFAULT_SETTINGS: GameSettingsInput = {
  isEnabled: false,
  winOneIn: 20,
  voucherValueCents: 200,
  voucherValidityDays: 14,
  dailyBudgetCents: 20_000,
};

function BudgetEstimate(): ReactNode {
  const { data: settings } = gameSettingsInputSchema.safeParse(useWatch());
  if (!settings) {
    return null;
  }
  const voucherCount = Math.floor(settings.dailyBudgetCents / settings.voucherValueCents);
  return (
    <Alert severity="info" icon={false} role="status">
      Vouchers a day: <b>{formatNumber(voucherCount)}</b>. At these odds they last for about{' '}
      <b>{formatNumber(voucherCount * settings.winOneIn)}</b> plays.
    </Alert>
  );
}

function RecentCost({ days }: Pick<OfficeGame, 'days'>): ReactNode {
  if (days.length === 0) {
    return <Typography sx={{ py: 1 }}>Nobody has won a voucher yet.</Typography>;
  }
  return (
    <PlainTable
      label="Vouchers won by day"
      rows={days}
      columns={[
        { label: 'Day', render: day => formatDate(day.playedOn, 'weekdayDayMonth') },
        { label: 'Vouchers won', align: 'right', render: day => <Money cents={day.spentCents} /> },
      ]}
    />
  );
}

export function GamePage(): ReactNode {
  const { data: game, error } = useRouteQuery(officeGameRoutes.get);
  const update = useRouteMutation(
    officeGameRoutes.update,
    () => 'Saved. It applies from the next play.',
  );

  /** Resolves to the form's errors, without which it would count a refused save as done. */
  async function saveSettings(values: object): Promise<unknown> {
    try {
      const query = { version: game?.version };
      await update.mutateAsync({ query, body: values as GameSettingsInput });
      return undefined;
    } catch (saveError) {
      return get(saveError, 'body.errors');
    }
  }

  if (!game) {
    return <LoadState error={error} />;
  }

  return (
    <Box sx={{ maxWidth: 960 }}>
      <Page
        title="Game"
        description={`Each member gets ${PLAYS_PER_DAY} plays a day, for the chance of a voucher.`}
      >
        <Form
          record={game.settings ?? DEFAULT_SETTINGS}
          resolver={createResolver(gameSettingsInputSchema)}
          onSubmit={saveSettings}
          disableInvalidFormNotification
          warnWhenUnsavedChanges
          noValidate
        >
          <FormSection title="Availability">
            <BooleanInput
              source="isEnabled"
              label="Members can play"
              helperText="Vouchers already won stay valid when you switch this off."
            />
          </FormSection>
          <FormSection title="Prize">
            <FormRow>
              <MoneyInput source="voucherValueCents" label="Voucher value" />
              <NumberInput source="voucherValidityDays" label="Valid for (days)" />
            </FormRow>
          </FormSection>
          <FormSection
            title="Odds and budget"
            hint="Once the day’s budget is spent, the game closes until midnight."
          >
            <FormRow>
              <NumberInput
                source="winOneIn"
                label="Odds of winning: 1 in"
                helperText="The app shows these odds."
              />
              <MoneyInput
                source="dailyBudgetCents"
                label="Daily budget"
                helperText="For all members together."
              />
            </FormRow>
            <BudgetEstimate />
            <SaveButton
              icon={<></>}
              loading={update.isPending}
              sx={{ minWidth: 140, mt: 3, mb: 1 }}
            />
          </FormSection>
        </Form>
        <FormSection title="Recent cost" hint="The latest days with a winner.">
          <RecentCost days={game.days} />
        </FormSection>
      </Page>
    </Box>
  );
}
