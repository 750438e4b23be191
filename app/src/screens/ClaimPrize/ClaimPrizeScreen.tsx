export function ClaimPrizeScreen(): null {
  return null;
}
