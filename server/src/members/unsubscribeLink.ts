import { privacyRoutes } from '@punnet/domain/privacy';

import { areSecretsEqual, deriveSecret } from '../platform/secrets';
import type { Settings } from '../platform/settings';

function createUnsubscribeToken(appSecret: string, memberId: string): string {
  return `${memberId}.${deriveSecret(appSecret, 'unsubscribe', memberId, 'base64url')}`;
}

export function createUnsubscribeUrl({ publicUrl, appSecret }: Settings, memberId: string): string {
  const token = createUnsubscribeToken(appSecret, memberId);
  return `${publicUrl}${privacyRoutes.unsubscribe.path}?token=${token}`;
}

/** Returns the member id of a token with a valid signature. */
export function verifyUnsubscribeToken(appSecret: string, token: string): string | undefined {
  const [memberId = ''] = token.split('.');
  return areSecretsEqual(token, createUnsubscribeToken(appSecret, memberId)) ? memberId : undefined;
}
