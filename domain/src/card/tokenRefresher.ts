import type { StoredToken, TokenPair } from './schemas';

export interface TokenRefresherDependencies {
  getStoredToken: () => StoredToken | null;
  /** Persists the token, then shows it. Calls take effect in order. */
  saveToken: (token: StoredToken | null) => Promise<void>;
  /** Resolves to null when the server answers that the token is stale. */
  activateToken: (token: string) => Promise<TokenPair | null>;
  fetchCurrentPair: () => Promise<TokenPair>;
}

export interface TokenRefresher {
  /** Rejects on a network failure, after which the stored token still scans. */
  refresh: () => Promise<void>;
  /** Discards the responses to every refresh in flight. */
  cancel: () => void;
}

/** The phone's side of the successor protocol in docs/card-token.md. */
export function createTokenRefresher(dependencies: TokenRefresherDependencies): TokenRefresher {
  const { getStoredToken, activateToken, fetchCurrentPair } = dependencies;
  let latestRefreshId = 0;
  let pendingSave: Promise<unknown> = Promise.resolve();

  function saveToken(token: StoredToken | null): Promise<void> {
    const save = dependencies.saveToken(token);
    pendingSave = Promise.allSettled([save]);
    return save;
  }

  /** Replaces the stored token by its successor, and returns the token that is now shown. */
  async function promoteSuccessor(stored: StoredToken): Promise<string> {
    if (stored.next === null) {
      return stored.token;
    }
    await saveToken({ token: stored.next, expiresAt: stored.expiresAt, next: null });
    return stored.next;
  }

  function cancel(): void {
    latestRefreshId += 1;
  }

  async function refresh(): Promise<void> {
    cancel();
    const refreshId = latestRefreshId;
    const isCancelled = (): boolean => refreshId !== latestRefreshId;

    await pendingSave;
    if (isCancelled()) {
      return;
    }

    const stored = getStoredToken();
    if (stored) {
      const activatedPair = await activateToken(await promoteSuccessor(stored));
      if (isCancelled()) {
        return;
      }
      // A stale token is removed at once, since no till would accept it.
      await saveToken(activatedPair);
      if (activatedPair) {
        return;
      }
    }

    const currentPair = await fetchCurrentPair();
    if (!isCancelled()) {
      await saveToken(currentPair);
    }
  }

  return { refresh, cancel };
}
