export function RewardsScreen(): null {
  return null;
}
