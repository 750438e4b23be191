export function RecipePlaybackScreen(): null {
  return null;
}
