import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { DatabaseError } from 'pg';
import { ZodError } from 'zod';
import english from '@/i18n/locales/en.json';
import {
  isRefusalCode,
  Refusal,
  REFUSAL_STATUS,
  type RefusalCode,
} from '@/rules/refusals';
import { setCommonHeaders } from './answers';

// These fail when the account or session ends while a request of its own runs.
const CALLER_CONSTRAINT = /_(user|owner|session)_id_fkey$/;

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply
): void {
  const code = refusalFor(error);
  if (code === 'server_error')
    request.log.error({ err: error, req: request }, 'Request failed');
  refuse(reply, code);
}

export function answerNotFound(
  _request: FastifyRequest,
  reply: FastifyReply
): void {
  refuse(reply, 'not_found');
}

/** For a path that the router cannot read. No hook runs for it. */
export function answerUnroutable(
  _error: FastifyError,
  _request: FastifyRequest,
  reply: FastifyReply
): void {
  setCommonHeaders(reply);
  refuse(reply, 'invalid_request');
}

export function refuse(
  reply: FastifyReply,
  code: RefusalCode,
  details?: object
): FastifyReply {
  return reply
    .code(REFUSAL_STATUS[code])
    .type('application/json')
    .send({ code, message: english.refusals[code], ...details });
}

export function refusalFor(error: FastifyError): RefusalCode {
  const { statusCode = 500 } = error;
  if (error instanceof Refusal) return error.code;
  if (error instanceof ZodError) {
    const messages = error.issues.map(({ message }) => message);
    return messages.find(isRefusalCode) ?? 'invalid_request';
  }
  if (
    error instanceof DatabaseError &&
    CALLER_CONSTRAINT.test(error.constraint ?? '')
  )
    return 'signed_out';
  if (statusCode === 413) return 'too_large';
  return statusCode < 500 ? 'invalid_request' : 'server_error';
}
