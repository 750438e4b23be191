export function useWipeList(): () => Promise<void> {
  return () => Promise.resolve();
}
