import { Box } from '@mui/material';
import { getNextIngredientKey, type KeyedRecipe } from '@punnet/domain/office';
import type { ReactNode } from 'react';
import { NumberInput, TextInput } from 'react-admin';
import { useWatch } from 'react-hook-form';

import { ProductPicker } from '../../inputs/ProductPicker';
import { RowsInput } from '../../inputs/RowsInput';

export const EMPTY_INGREDIENT = { name: '', qty: null, unit: null, productId: null };

export function IngredientsInput(): ReactNode {
  const key = useWatch({ compute: (recipe: KeyedRecipe) => getNextIngredientKey(recipe) });
  return (
    <RowsInput
      source="ingredients"
      addLabel="Add an ingredient"
      newRow={{ ...EMPTY_INGREDIENT, key }}
      isOrdered
    >
      <Box sx={styles.amountRow}>
        <NumberInput source="qty" label="Amount" helperText={false} />
        <TextInput source="unit" label="Unit" placeholder="g, ml, tbsp" helperText={false} />
        <TextInput source="name" label="Ingredient" helperText={false} />
      </Box>
      <ProductPicker source="productId" label="Product" helperText="Optional." />
    </RowsInput>
  );
}

const styles = {
  amountRow: { display: 'grid', gridTemplateColumns: { sm: '1fr 1fr 2.4fr' }, columnGap: 1.5 },
} as const;
