export function BasketPickerScreen(): null {
  return null;
}
