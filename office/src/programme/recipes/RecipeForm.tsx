import { recipeFormSchema } from '@punnet/domain/office';
import type { ReactNode } from 'react';
import { BooleanInput, NumberInput, SelectInput, TextInput } from 'react-admin';

import { FormPage } from '../../components/FormPage';
import { FormRow, FormSection } from '../../components/FormSection';
import { ChipsInput } from '../../inputs/ChipsInput';
import { PictureInput } from '../../inputs/mediaInputs';
import { MONTH_CHOICES } from '../../pages/products/choices';
import { ALLERGEN_CHOICES, COURSE_CHOICES } from './choices';
import { EMPTY_INGREDIENT, IngredientsInput } from './IngredientsInput';
import { EMPTY_STEP, StepsInput } from './StepsInput';

const DEFAULT_VALUES = {
  course: 'main',
  servings: 4,
  minutes: 30,
  seasonMonths: [],
  allergens: [],
  ingredients: [{ ...EMPTY_INGREDIENT, key: 0 }],
  steps: [EMPTY_STEP],
  isArchived: false,
};

export function RecipeForm(): ReactNode {
  return (
    <FormPage
      noun="recipe"
      schema={recipeFormSchema}
      defaultValues={DEFAULT_VALUES}
      deleteWarning="It leaves the app for good, and shopping lists keep its ingredients. To bring it back later, archive it instead."
    >
      <FormSection title="Recipe">
        <TextInput source="title" />
        <TextInput source="description" multiline minRows={2} helperText="Optional." />
        <FormRow>
          <SelectInput source="course" choices={COURSE_CHOICES} />
          <NumberInput source="servings" helperText="Members can scale it." />
          <NumberInput source="minutes" label="Total time (minutes)" />
        </FormRow>
        <PictureInput source="imageKey" label="Picture" />
        <ChipsInput
          source="seasonMonths"
          label="In season"
          choices={MONTH_CHOICES}
          helperText="Pick none for a recipe that suits the whole year."
        />
      </FormSection>
      <FormSection
        title="Ingredients"
        hint="Name each as in a sentence: “paella rice”. Leave out the unit for what is counted, and the amount for what is added to taste. A product links it to offers and tips."
      >
        <IngredientsInput />
      </FormSection>
      <FormSection title="Allergens" hint="Check every ingredient, stock and sauces included.">
        <ChipsInput source="allergens" label="Contains" choices={ALLERGEN_CHOICES} />
      </FormSection>
      <FormSection
        title="Steps"
        hint="Each step fills a screen. Pick its ingredients instead of writing amounts, so that they scale with the servings."
      >
        <StepsInput />
      </FormSection>
      <FormSection title="Archive" hint="Hides the recipe from the app and keeps it here.">
        <BooleanInput source="isArchived" label="Archived" />
      </FormSection>
    </FormPage>
  );
}
