/** A refusal. `message` is shown to the caller as it is, and `field` names the input at fault. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

export function createNotFoundError(resourceName: string): HttpError {
  return new HttpError(404, 'not_found', `We couldn’t find that ${resourceName}.`);
}
