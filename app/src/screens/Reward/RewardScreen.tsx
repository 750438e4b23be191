export function RewardScreen(): null {
  return null;
}
