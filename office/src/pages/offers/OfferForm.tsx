import { dateSchema } from '@punnet/domain/api';
import { addDays, getWeekStart } from '@punnet/domain/calendar';
import { getDiscountPct, type OfferInput, offerInputSchema } from '@punnet/domain/offers';
import type { OfficeProduct } from '@punnet/domain/office';
import type { ReactNode } from 'react';
import { AutocompleteArrayInput, DateInput, TextInput, useGetOne } from 'react-admin';
import { useFormContext, useWatch } from 'react-hook-form';
import { useSearchParams } from 'react-router-dom';

import { useSession } from '../../api/session';
import { FormPage } from '../../components/FormPage';
import { FormRow, FormSection } from '../../components/FormSection';
import { MoneyInput } from '../../inputs/MoneyInput';
import { ProductPicker } from '../../inputs/ProductPicker';
import { useStoreChoices } from '../../inputs/useStoreChoices';

function describeSaving({
  priceCents,
  regularPriceCents,
}: Partial<OfferInput>): string | undefined {
  if (priceCents && regularPriceCents && priceCents < regularPriceCents) {
    return `Members save ${getDiscountPct(priceCents, regularPriceCents)}%.`;
  }
  return undefined;
}

function ProductSection(): ReactNode {
  const { setValue, formState } = useFormContext<OfferInput>();
  const offer = useWatch<OfferInput>();
  const { data: selectedProduct } = useGetOne<OfficeProduct>(
    'products',
    { id: offer.productId },
    { enabled: Boolean(offer.productId) },
  );
  const unitSuffix = selectedProduct?.unit === 'kg' ? ' per kg' : '';

  function fillFromProduct(product: OfficeProduct): void {
    const options = { shouldValidate: formState.isSubmitted };
    setValue('title', product.name, options);
    setValue('regularPriceCents', product.priceCents, options);
  }

  return (
    <FormSection title="What" hint="The product gives the offer its picture, unit and origin.">
      <ProductPicker source="productId" label="Product" onSelect={fillFromProduct} />
      <TextInput source="title" />
      <FormRow>
        <MoneyInput
          source="priceCents"
          label={`Offer price${unitSuffix}`}
          helperText={describeSaving(offer)}
        />
        <MoneyInput source="regularPriceCents" label={`Regular price${unitSuffix}`} />
      </FormRow>
    </FormSection>
  );
}

export function OfferForm(): ReactNode {
  const { today } = useSession();
  const [searchParams] = useSearchParams();
  const monday = getWeekStart(dateSchema.catch(today).parse(searchParams.get('week')));
  const storeChoices = useStoreChoices();

  return (
    <FormPage
      noun="offer"
      schema={offerInputSchema}
      defaultValues={{ validFrom: monday, validTo: addDays(monday, 6), storeIds: [] }}
      deleteWarning="It leaves the app at once, and each till when it next loads prices. Receipts keep the prices that were paid."
    >
      <ProductSection />
      <FormSection title="When and where" hint="It runs until midnight on its last day.">
        <FormRow>
          <DateInput source="validFrom" label="First day" />
          <DateInput source="validTo" label="Last day" />
        </FormRow>
        <AutocompleteArrayInput
          source="storeIds"
          label="Stores"
          helperText="Leave empty for all stores."
          {...storeChoices}
        />
      </FormSection>
    </FormPage>
  );
}
