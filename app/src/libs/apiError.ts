import type { ErrorResponse } from '@punnet/domain/api';
import type { TFunction } from 'i18next';

/** `unreachable` includes an answer from something else than our server, such as a Wi-Fi portal. */
export type ApiErrorKind = 'unreachable' | 'timeout' | 'server' | 'refused';

export class ApiError extends Error {
  constructor(
    readonly kind: ApiErrorKind,
    /** Set when `kind` is `refused`. */
    readonly refusal?: ErrorResponse & { status: number },
  ) {
    super(`API request failed: ${refusal?.code ?? kind}`);
  }
}

export function isRefusal(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.refusal?.code === code;
}

/** Whether a request failed without a refusal. It may still have taken effect. */
export function isRetryable(error: unknown): boolean {
  return error instanceof ApiError && error.kind !== 'refused';
}

/** What to tell the shopper: the server's own message for a refusal. */
export function getErrorMessage(error: unknown, t: TFunction): string {
  if (!(error instanceof ApiError)) {
    return t('common.errors.unexpected');
  }
  if (error.kind === 'refused') {
    return error.refusal?.message ?? t('common.errors.unexpected');
  }
  return t(`common.errors.${error.kind}`);
}
