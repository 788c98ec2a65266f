import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { id } from '@/rules/schemas/fields';

const paramsSchema = z.object({ id });

/** The `:id` in the request's path. */
export function pathId(request: FastifyRequest): string {
  return paramsSchema.parse(request.params).id;
}
