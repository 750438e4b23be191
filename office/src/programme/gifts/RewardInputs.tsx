import type { RewardKind } from '@punnet/domain/rewards';
import type { ReactNode } from 'react';
import { NumberInput, RadioButtonGroupInput, TextInput } from 'react-admin';
import { useWatch } from 'react-hook-form';

import { FormRow } from '../../components/FormSection';
import { createChoices } from '../../inputs/choices';
import { MoneyInput } from '../../inputs/MoneyInput';

const KIND_LABELS: Record<RewardKind, string> = {
  voucher: 'Voucher',
  discount: 'Discount',
  gift: 'Gift to hand over',
};

interface RewardInputsProps {
  kindSource: string;
  titleSource: string;
}

/** Also edits the form's `valueCents` and `validityDays`. */
export function RewardInputs({ kindSource, titleSource }: RewardInputsProps): ReactNode {
  const isGift = useWatch({ name: kindSource }) === 'gift';
  return (
    <>
      <RadioButtonGroupInput
        source={kindSource}
        label="Kind"
        choices={createChoices(KIND_LABELS)}
        helperText={false}
        sx={{ mb: 1.5 }}
      />
      <TextInput
        source={titleSource}
        label="What the member gets"
        helperText={`Such as “${isGift ? 'A jar of honey' : 'Thank-you voucher'}”.`}
      />
      <FormRow>
        <MoneyInput
          source="valueCents"
          label="Value"
          helperText={isGift ? 'Optional for a gift.' : 'The till takes it off automatically.'}
        />
        <NumberInput source="validityDays" label="Valid for (days)" />
      </FormRow>
    </>
  );
}
