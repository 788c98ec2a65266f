import type { FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import { firstSupportedLanguage, type Language } from '@/rules/languages';

const languageQuerySchema = z.object({ lang: z.string().catch('') });

/** `?lang=`, else the browser's languages, which it lists favorite first. */
export function languageOf({ query, headers }: FastifyRequest): Language {
  const accepted = headers['accept-language']?.split(/[,;]/) ?? [];
  return firstSupportedLanguage([
    languageQuerySchema.parse(query).lang,
    ...accepted,
  ]);
}

export function sendPage(reply: FastifyReply, page: string): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(page);
}
