export function DrawsScreen(): null {
  return null;
}
