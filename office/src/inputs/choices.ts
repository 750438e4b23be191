/** Turns labels by value into the `choices` of a react-admin input. */
export function createChoices(labels: Record<string, string>): { id: string; name: string }[] {
  return Object.entries(labels).map(([id, name]) => ({ id, name }));
}
