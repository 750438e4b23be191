export function StoreScreen(): null {
  return null;
}
