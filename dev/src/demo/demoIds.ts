import { v5 as createNameBasedUuid, version as getUuidVersion } from 'uuid';

const DEMO_NAMESPACE = '5d1c3c0e-6f0b-4a53-9d56-0a7b1f8e2c44';

export const DEMO_MEMBER_EMAIL = 'camille@example.com';
export const DEMO_ADMIN_EMAIL = 'admin@example.com';
export const DEMO_STORE_CODE = 'LYO1';

/** The same id in every database, so that loading the demo again adds only what is missing. */
export function getDemoId(kind: string, name: string): string {
  return createNameBasedUuid(`${kind}:${name}`, DEMO_NAMESPACE);
}

/** The server itself creates only random ids, which are version 4. */
export function isDemoId(id: string): boolean {
  return getUuidVersion(id) === 5;
}
