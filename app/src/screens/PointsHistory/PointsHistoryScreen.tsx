export function PointsHistoryScreen(): null {
  return null;
}
