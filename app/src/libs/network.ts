import { createContext, useContext } from 'react';

export const OnlineContext = createContext(true);

/** False while the phone has no connection or the server is unreachable. */
export function useIsOnline(): boolean {
  return useContext(OnlineContext);
}

export const ApiUrlContext = createContext('');

/** The address that paths in responses, such as those of pictures, are relative to. */
export function useApiUrl(): string {
  return useContext(ApiUrlContext);
}
