import type { OfficeProduct } from '@punnet/domain/office';
import type { ReactNode } from 'react';
import { AutocompleteInput, ReferenceInput, useRecordContext } from 'react-admin';

import { PictureLabel } from '../components/PictureLabel';
import type { FieldProps } from './useField';

interface ProductPickerProps extends FieldProps {
  onSelect?: (product: OfficeProduct) => void;
}

function ProductOption(): ReactNode {
  const product = useRecordContext<OfficeProduct>();
  return (
    product && (
      <PictureLabel
        imageKey={product.imageKey}
        tint={product.department}
        title={product.name}
        caption={product.code}
      />
    )
  );
}

/** Finds a product on sale by its name or code, and holds its id or null. */
export function ProductPicker({ source, onSelect, ...input }: ProductPickerProps): ReactNode {
  return (
    <ReferenceInput
      source={source}
      reference="products"
      sort={{ field: 'name', order: 'ASC' }}
      filter={{ status: 'onSale' }}
    >
      <AutocompleteInput
        {...input}
        optionText={<ProductOption />}
        inputText={(product: OfficeProduct) => product.name}
        noOptionsText="No product has this name or code"
        onChange={(_id, product) => product && onSelect?.(product as OfficeProduct)}
      />
    </ReferenceInput>
  );
}
