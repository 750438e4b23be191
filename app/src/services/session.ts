import { authRoutes, type Session, sessionSchema } from '@punnet/domain/auth';
import type { Member } from '@punnet/domain/members';
import isEqual from 'lodash/isEqual';
import { z } from 'zod';

import { ApiError } from '../libs/apiError';
import { createApiClient } from './apiClient';
import type { DeviceValue, Services } from './device';
import { createStoredValue } from './storedValue';

export interface SessionStore extends DeviceValue<Session | null> {
  load: () => Promise<void>;
  start: (session: Session) => Promise<void>;
  updateMember: (member: Member) => Promise<void>;
  /** Forgets a session that the server has already ended. */
  clear: () => Promise<void>;
  /** Forgets the session at once, and revokes it on the server when that can be reached. */
  signOut: () => Promise<void>;
  retryRevocation: () => Promise<void>;
}

export function createSessionStore(
  services: Services,
  onSessionEnd: (memberId: string) => Promise<void>,
): SessionStore {
  const session = createStoredValue<Session | null>(services.secureStore, {
    key: 'session',
    version: 1,
    schema: sessionSchema.nullable(),
    initialValue: null,
  });
  const unrevokedToken = createStoredValue<string | null>(services.secureStore, {
    key: 'unrevoked-token',
    version: 1,
    schema: z.string().nullable(),
    initialValue: null,
  });

  async function load(): Promise<void> {
    await Promise.all([session.load(), unrevokedToken.load()]);
  }

  async function updateMember(member: Member): Promise<void> {
    const current = session.get();
    if (current?.member.id === member.id && !isEqual(current.member, member)) {
      await session.set({ ...current, member });
    }
  }

  async function clear(): Promise<void> {
    const current = session.get();
    if (current) {
      // The member's data leaves the phone even if the keychain refuses the write.
      await session.set(null).finally(() => onSessionEnd(current.member.id));
    }
  }

  async function retryRevocation(): Promise<void> {
    const token = unrevokedToken.get();
    if (!token) {
      return;
    }
    try {
      await createApiClient(services.api, { getSessionToken: () => token }).call(
        authRoutes.signOut,
      );
    } catch (error) {
      const isAlreadyRevoked = error instanceof ApiError && error.refusal?.status === 401;
      if (!isAlreadyRevoked) {
        return;
      }
    }
    await unrevokedToken.set(null);
  }

  async function signOut(): Promise<void> {
    const token = session.get()?.token ?? unrevokedToken.get();
    // The session is revoked even if the keychain refuses a write.
    await Promise.allSettled([unrevokedToken.set(token), clear()]);
    void retryRevocation();
  }

  const { get, subscribe } = session;
  return {
    get,
    subscribe,
    load,
    start: session.commit,
    updateMember,
    clear,
    signOut,
    retryRevocation,
  };
}
