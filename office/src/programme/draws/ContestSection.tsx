import { getBasketValueCents } from '@punnet/domain/draws';
import { formatMoney } from '@punnet/domain/format';
import type { OfficeProduct } from '@punnet/domain/office';
import type { ReactNode } from 'react';
import {
  AutocompleteArrayInput,
  NumberInput,
  ReferenceArrayInput,
  useChoicesContext,
} from 'react-admin';

import { useSession } from '../../api/session';
import { FormRow, FormSection } from '../../components/FormSection';
import { MoneyInput } from '../../inputs/MoneyInput';

function describePortion(product: OfficeProduct, currency: string): string {
  const { name, portionLabel, portionValueCents, isArchived } = product;
  return isArchived
    ? `${name} (archived)`
    : `${name}, ${portionLabel} · ${formatMoney(portionValueCents, currency)}`;
}

function HouseBasketInput(): ReactNode {
  const { currency } = useSession().chain;
  const { selectedChoices: products = [] } = useChoicesContext<OfficeProduct>();
  const value = formatMoney(getBasketValueCents(products), currency);
  return (
    <AutocompleteArrayInput
      label="House basket"
      optionText={(product: OfficeProduct) => describePortion(product, currency)}
      noOptionsText="No product has this name or code"
      helperText={`${products.length} picked, worth ${value}.`}
    />
  );
}

export function ContestSection(): ReactNode {
  return (
    <FormSection
      title="Basket"
      hint="Members fill their own within these limits. The house basket is for those who don’t."
    >
      <FormRow>
        <NumberInput source="contest.slotCount" label="Products in a basket" defaultValue={8} />
        <MoneyInput source="contest.valueLimitCents" label="Highest value" />
      </FormRow>
      <ReferenceArrayInput
        source="contest.houseProductIds"
        reference="products"
        sort={{ field: 'name', order: 'ASC' }}
        filter={{ status: 'onSale' }}
      >
        <HouseBasketInput />
      </ReferenceArrayInput>
    </FormSection>
  );
}
