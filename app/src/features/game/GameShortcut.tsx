export function GameShortcut(): null {
  return null;
}
