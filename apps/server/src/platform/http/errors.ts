import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseOutage, withoutParameters } from '../database/errors';
import { invalid, Refusal } from './refusal';

function validationMessage({ validation, validationContext }: FastifyError) {
  const { message = 'Not valid', instancePath = '' } = validation?.[0] ?? {};
  // The contract's own messages are whole sentences; zod's need the name of their field.
  if (message.endsWith('.')) return message;
  return `${instancePath.slice(1).replaceAll('/', '.') || validationContext}: ${message}.`;
}

function asRefusal(error: FastifyError, request: FastifyRequest) {
  const { statusCode = 500 } = error;
  if (error instanceof Refusal) return error;
  if (error.validation) return invalid(validationMessage(error));
  if (statusCode === 413) {
    const kilobytes = request.routeOptions.bodyLimit / 1024;
    const limit = kilobytes < 1024 ? `${kilobytes} KB` : `${kilobytes / 1024} MB`;
    return new Refusal(413, 'too_large', `This is too large to send. The limit is ${limit}.`);
  }
  if (statusCode < 500) return new Refusal(statusCode, 'invalid', error.message);
  request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  if (isDatabaseOutage(error)) {
    return new Refusal(503, 'unavailable', "The league's database is unavailable. Try again in a moment.");
  }
  return new Refusal(500, 'server_error', 'Something went wrong on our side. Please try again.');
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { statusCode, code, message } = asRefusal(error, request);
  // Fastify would hang up on an upload that is still arriving, and a proxy would then lose this answer.
  if (statusCode === 413) reply.removeHeader('connection');
  void reply.code(statusCode).send({ code, message });
}

/** An error for the log, without the fields in which PostgreSQL quotes rows. */
export function loggedError(error: Error) {
  const { name, message, stack = '' } = withoutParameters(error);
  return { type: name, message, stack };
}
