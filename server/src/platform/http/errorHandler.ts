import type { ErrorResponse } from '@punnet/domain/api';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { DatabaseUnavailableError } from '../database/unavailableError';
import { HttpError } from './httpError';

type RequestError = FastifyError | HttpError | DatabaseUnavailableError;

function convertValidationError(error: FastifyError): HttpError {
  const [issue] = error.validation ?? [];
  const field = issue?.instancePath.slice(1).replaceAll('/', '.') || undefined;
  const message = `${field ?? error.validationContext ?? 'request'}: ${issue?.message ?? 'Invalid'}`;
  return new HttpError(400, 'invalid_request', message, field);
}

function convertToHttpError(error: RequestError): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  if (error instanceof DatabaseUnavailableError) {
    return new HttpError(
      503,
      'database_unavailable',
      'Punnet is unavailable for a moment. Please try again.',
    );
  }
  if (error.validation) {
    return convertValidationError(error);
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new HttpError(error.statusCode, 'invalid_request', error.message);
  }
  return new HttpError(500, 'server_error', 'Something went wrong on our side. Please try again.');
}

export function sendErrorResponse(
  error: RequestError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message, field } = convertToHttpError(error);
  if (statusCode >= 500) {
    request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  }
  const body: ErrorResponse = { code, message, field };
  void reply.code(statusCode).type('application/json; charset=utf-8').send(body);
}
