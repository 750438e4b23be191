export function StoresScreen(): null {
  return null;
}
