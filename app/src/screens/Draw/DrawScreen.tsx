export function DrawScreen(): null {
  return null;
}
