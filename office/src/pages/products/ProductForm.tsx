import { type ProductInput, productInputSchema } from '@punnet/domain/products';
import type { ReactNode } from 'react';
import { BooleanInput, NumberInput, SelectInput, TextInput } from 'react-admin';
import { useWatch } from 'react-hook-form';

import { FormPage } from '../../components/FormPage';
import { FormRow, FormSection } from '../../components/FormSection';
import { ChipsInput } from '../../inputs/ChipsInput';
import { LinesInput } from '../../inputs/LinesInput';
import { PictureInput } from '../../inputs/mediaInputs';
import { MoneyInput } from '../../inputs/MoneyInput';
import { DEPARTMENT_CHOICES, MONTH_CHOICES, STORAGE_CHOICES } from './choices';

const DEFAULT_VALUES: Partial<ProductInput> = {
  imageKey: null,
  storage: 'fridge',
  shelfLifeDays: null,
  freezerMonths: null,
  seasonMonths: [],
  alternateCodes: [],
  tillLabels: [],
  isArchived: false,
};

function IdentitySection(): ReactNode {
  const department = useWatch<ProductInput, 'department'>({ name: 'department' });
  return (
    <FormSection title="Product">
      <PictureInput source="imageKey" label="Picture" tint={department} />
      <FormRow>
        <TextInput source="name" />
        <TextInput source="code" helperText="The code that tills send for it." />
      </FormRow>
      <FormRow>
        <SelectInput source="department" choices={DEPARTMENT_CHOICES} />
        <TextInput source="origin" helperText="Optional." />
      </FormRow>
      <FormRow>
        <MoneyInput source="priceCents" label="Price" />
        <TextInput source="unit" helperText="What the price buys: kg, each, 250 g jar." />
      </FormRow>
      <TextInput source="description" helperText="Optional." multiline minRows={2} />
    </FormSection>
  );
}

export function ProductForm(): ReactNode {
  return (
    <FormPage noun="product" schema={productInputSchema} defaultValues={DEFAULT_VALUES}>
      <IdentitySection />
      <FormSection title="In a prize basket" hint="What one slot of a contest basket holds.">
        <FormRow>
          <TextInput source="portionLabel" label="Portion" helperText="Such as 1 kg." />
          <MoneyInput source="portionValueCents" label="Portion value" />
        </FormRow>
      </FormSection>
      <FormSection title="Tips" hint="All optional. The app hides a topic that is empty.">
        <TextInput source="tips" label="Short tip" helperText="Shown under a receipt line." />
        <TextInput source="advice.choose" label="How to choose it" multiline />
        <TextInput source="advice.store" label="How to store it" multiline />
        <TextInput source="advice.freeze" label="How to freeze it" multiline />
        <TextInput source="advice.cook" label="How to cook it" multiline />
        <TextInput source="advice.useUp" label="How to use it up" multiline />
      </FormSection>
      <FormSection title="Freshness" hint="The app reminds members what to use soon.">
        <FormRow>
          <SelectInput source="storage" label="Where to keep it" choices={STORAGE_CHOICES} />
          <NumberInput
            source="shelfLifeDays"
            label="Days it keeps"
            helperText="Empty if it doesn’t perish."
          />
          <NumberInput
            source="freezerMonths"
            label="Months frozen"
            helperText="Empty if it freezes badly."
          />
        </FormRow>
        <ChipsInput source="seasonMonths" label="In season" choices={MONTH_CHOICES} />
      </FormSection>
      <FormSection
        title="At the till"
        hint="Receipt lines with one of these codes or labels also show this product’s tips."
      >
        <FormRow>
          <LinesInput source="alternateCodes" label="Other codes" helperText="One per line." />
          <LinesInput source="tillLabels" label="Till labels" helperText="One per line." />
        </FormRow>
      </FormSection>
      <FormSection title="No longer sold?">
        <BooleanInput
          source="isArchived"
          label="Archived"
          helperText="It leaves the catalogue and its offers are hidden. Members’ receipts keep it."
        />
      </FormSection>
    </FormPage>
  );
}
