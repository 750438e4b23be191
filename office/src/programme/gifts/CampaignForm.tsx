import { addDays, getWeekStart } from '@punnet/domain/calendar';
import { type GiftCampaignInput, giftCampaignInputSchema } from '@punnet/domain/gifts';
import type { ReactNode } from 'react';
import { BooleanInput, DateInput, RadioButtonGroupInput, TextInput } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useSession } from '../../api/session';
import { FormPage } from '../../components/FormPage';
import { FormRow, FormSection } from '../../components/FormSection';
import { createChoices } from '../../inputs/choices';
import { PictureInput } from '../../inputs/mediaInputs';
import { TRIGGER_LABELS } from './labels';
import { RewardInputs } from './RewardInputs';

const DEFAULT_VALUES: Partial<GiftCampaignInput> = {
  trigger: 'firstPurchase',
  isActive: true,
  endsOn: null,
  rewardKind: 'voucher',
  valueCents: null,
  imageKey: null,
  validityDays: 30,
};

// The form keeps `endsOn` while its input is hidden.
const formSchema = z.preprocess(
  (campaign: GiftCampaignInput) =>
    campaign.trigger === 'date' ? { ...campaign, endsOn: null } : campaign,
  giftCampaignInputSchema,
);

function ScheduleInputs(): ReactNode {
  const trigger = useWatch<GiftCampaignInput, 'trigger'>({ name: 'trigger' });
  if (trigger === 'date') {
    return (
      <DateInput
        source="startsOn"
        label="Day"
        helperText="With today’s date, every member gets the gift once you save. It can’t be taken back."
      />
    );
  }
  return (
    <FormRow>
      <DateInput source="startsOn" label="First day" />
      <DateInput source="endsOn" label="Last day" helperText="Leave empty to keep it running." />
    </FormRow>
  );
}

export function CampaignForm(): ReactNode {
  // Not today, because a gift to everyone on today's date is given at once.
  const nextMonday = addDays(getWeekStart(useSession().today), 7);
  return (
    <FormPage
      noun="gift campaign"
      schema={formSchema}
      defaultValues={{ ...DEFAULT_VALUES, startsOn: nextMonday }}
      deleteWarning="A campaign that has given a gift can’t be deleted. Switch it off instead."
    >
      <FormSection title="Campaign">
        <TextInput
          source="name"
          helperText="Members see it before the gift arrives, such as “Welcome gift”."
        />
        <BooleanInput source="isActive" label="Switched on" helperText={false} />
      </FormSection>
      <FormSection
        title="When"
        hint="A member gets the gift once, or once a year for an anniversary."
      >
        <RadioButtonGroupInput
          source="trigger"
          label="Occasion"
          choices={createChoices(TRIGGER_LABELS)}
          helperText={false}
          sx={{ mb: 1.5 }}
        />
        <ScheduleInputs />
      </FormSection>
      <FormSection title="Reward" hint="Changing it leaves the gifts already given as they are.">
        <RewardInputs kindSource="rewardKind" titleSource="rewardTitle" />
        <PictureInput source="imageKey" label="Picture" />
      </FormSection>
    </FormPage>
  );
}
