import cookingPotUrl from '@punnet/brand/drawings/cooking-pot.svg';
import type { OfficeRecipe } from '@punnet/domain/office';
import upperFirst from 'lodash/upperFirst.js';
import type { ReactNode } from 'react';
import { DataTable, SelectInput } from 'react-admin';

import { AddButton } from '../../components/AddButton';
import { ListPage } from '../../components/ListPage';
import { PictureLabel } from '../../components/PictureLabel';
import { RecordLink } from '../../components/RecordLink';
import { VisibilityTag } from '../../components/Tag';
import { COURSE_CHOICES } from './choices';

const Column = DataTable.Col<OfficeRecipe>;

export function RecipeList(): ReactNode {
  return (
    <ListPage
      title="Recipes"
      description="What members cook from the Kitchen tab, step by step."
      actions={<AddButton label="New recipe" />}
      sort={{ field: 'title', order: 'ASC' }}
      searchLabel="Title or ingredient"
      filters={<SelectInput source="course" choices={COURSE_CHOICES} emptyText="All courses" />}
      empty={{
        drawingUrl: cookingPotUrl,
        title: 'No recipes yet',
        message:
          'Write your first one. Link its ingredients to products, so members can shop for it.',
      }}
    >
      <DataTable>
        <Column
          source="title"
          label="Recipe"
          render={recipe => (
            <PictureLabel
              imageKey={recipe.imageKey}
              tint={recipe.department}
              title={<RecordLink>{recipe.title}</RecordLink>}
              caption={`Serves ${recipe.servings}`}
            />
          )}
        />
        <Column source="course" render={recipe => upperFirst(recipe.course)} />
        <Column source="minutes" label="Time" render={recipe => `${recipe.minutes} min`} />
        <Column
          label="Allergens"
          render={recipe => upperFirst(recipe.allergens.join(', ')) || 'None'}
        />
        <Column
          label="Status"
          render={recipe => <VisibilityTag isArchived={recipe.isArchived} />}
        />
      </DataTable>
    </ListPage>
  );
}
