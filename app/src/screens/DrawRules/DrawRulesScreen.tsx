export function DrawRulesScreen(): null {
  return null;
}
