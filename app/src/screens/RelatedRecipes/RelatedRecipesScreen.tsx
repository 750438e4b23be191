export function RelatedRecipesScreen(): null {
  return null;
}
