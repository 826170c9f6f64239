import { STATUS_CODES } from 'node:http';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import type { ProblemBody } from '@/types/contract';
import { DeliveryError } from '../deliveryFaults';
import { absent, invalid, Problem } from '../problems';

/** Lost connections, timeouts, a read-only database and exhausted resources, by PostgreSQL's and Node's codes. */
const outageCodes = /^(08|25006|25P03|53|55P03|57|ECONN|EPIPE|ETIMEDOUT|ENOSPC)/;

function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return (
    ('code' in error && outageCodes.test(String(error.code))) ||
    /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout|Client has encountered)/.test(
      error.message,
    ) ||
    isOutage(error.cause)
  );
}

function toProblem(error: FastifyError): Problem {
  if (error instanceof Problem) return error;
  const { statusCode = 500, message, validationContext } = error;
  // Storage is the only outside service that a request waits for.
  if (error instanceof DeliveryError)
    return new Problem(503, 'Files cannot be saved or opened right now. Try again later.');
  if (isOutage(error)) return new Problem(503, 'The service is briefly unavailable. Try again.');
  if (hasZodFastifySchemaValidationErrors(error)) {
    if (validationContext === 'params') return absent('item');
    return invalid(
      error.validation.map((issue) => ({
        field:
          issue.instancePath
            .slice(1)
            .replace(/\/\d+$/, '')
            .replaceAll('/', '.') || 'body',
        message: issue.message ?? 'This is not valid.',
      })),
    );
  }
  return statusCode < 500
    ? new Problem(statusCode, message)
    : new Problem(500, 'Something went wrong on our side. Try again.');
}

export function replyWithProblem(
  error: FastifyError | Problem,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, message, errors } = toProblem(error as FastifyError);
  if (status >= 500)
    request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  const body: ProblemBody = {
    type: 'about:blank',
    title: STATUS_CODES[status] ?? 'Error',
    status,
    detail: message,
    errors,
  };
  void reply.status(status).type('application/problem+json').send(JSON.stringify(body));
}
