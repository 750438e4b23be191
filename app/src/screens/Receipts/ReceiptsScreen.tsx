export function ReceiptsScreen(): null {
  return null;
}
