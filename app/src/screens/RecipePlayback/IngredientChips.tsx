import { formatIngredient, type Ingredient } from '@punnet/domain/recipes';
import type { ReactNode } from 'react';

import { Chip } from '../../components/Chip';
import { Row } from '../../components/Stack';

export function IngredientChips({ ingredients }: { ingredients: Ingredient[] }): ReactNode {
  return (
    <Row wrap gap="sm">
      {ingredients.map((ingredient, index) => (
        <Chip key={index} label={formatIngredient(ingredient)} />
      ))}
    </Row>
  );
}
