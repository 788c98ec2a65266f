import { deepStrictEqual, equal, ok } from 'node:assert/strict';
import * as z from 'zod';
import {
  entitlementSchema,
  meSchema,
  signedInSchema,
} from '@/rules/schemas/account';
import {
  blockListSchema,
  classListSchema,
  flowAnswerSchema,
  flowListSchema,
  inboxAnswerSchema,
  progressListSchema,
  pushListSchema,
  refusalSchema,
  replyListSchema,
  shareAnswerSchema,
  uploadedSchema,
} from '@/rules/schemas/answers';
import { classSchema } from '@/rules/schemas/class';
import { appVersionSchema } from '@/rules/schemas/device';
import { flowLinkSchema, linkPreviewSchema } from '@/rules/schemas/link';
import {
  logDigestsSchema,
  logEntrySchema,
  logListSchema,
  logMonthsSchema,
} from '@/rules/schemas/log';
import { catalogChangesSchema } from '@/rules/schemas/pose';
import { progressSchema } from '@/rules/schemas/progress';
import { sentReplySchema } from '@/rules/schemas/reply';
import {
  flowSharesSchema,
  sentShareSchema,
  shareVerdictsSchema,
} from '@/rules/schemas/share';

const NO_CONTENT = 204;
const NOT_MODIFIED = 304;
const NOT_FOUND = 404;
const RANGE_NOT_SATISFIABLE = 416;

const page = z.string();
const bytes = z.instanceof(Buffer);
const nothing = bytes.refine(({ length }) => length === 0);

/** What each route answers when it does not refuse. */
export const ANSWERS: Record<string, z.ZodType> = {
  'GET /health': nothing,
  'GET /version': appVersionSchema,
  'GET /sign-in': page,
  'GET /terms': page,
  'GET /privacy': page,
  'GET /delete-account': page,
  'GET /open': page,
  'GET /f/:token': page,
  'GET /f/:token/:key': bytes,
  'GET /fonts/:name': bytes,
  'GET /unsubscribe/:token': page,
  'POST /unsubscribe/:token': page,
  'GET /.well-known/apple-app-site-association': z.json(),
  'GET /.well-known/assetlinks.json': z.json(),
  'POST /auth/magic-link': nothing,
  'POST /auth/verify': signedInSchema,
  'POST /auth/apple': signedInSchema,
  'POST /auth/google': signedInSchema,
  'POST /auth/sign-out': nothing,
  'GET /me': meSchema,
  'PUT /me': meSchema,
  'POST /entitlement': entitlementSchema,
  'POST /app-store/notifications': nothing,
  'DELETE /account': nothing,
  'GET /poses': catalogChangesSchema,
  'GET /progress': progressListSchema,
  'PUT /progress': progressSchema,
  'GET /log': logListSchema,
  'GET /log/digests': logDigestsSchema,
  'GET /log/months': logMonthsSchema,
  'PUT /log/:id': logEntrySchema,
  'DELETE /log/:id': nothing,
  'GET /account/export': meSchema
    .extend({ exported_at: z.string() })
    .catchall(z.array(z.looseObject({}))),
  'GET /flows': flowListSchema,
  'GET /flows/:id': flowAnswerSchema,
  'POST /flows': flowAnswerSchema,
  'PUT /flows/:id': flowAnswerSchema,
  'PUT /flows/:id/items': flowAnswerSchema,
  'DELETE /flows/:id': nothing,
  'GET /flows/:id/shares': flowSharesSchema,
  'POST /flows/:id/shares': sentShareSchema,
  'POST /flows/:id/shares/batch': shareVerdictsSchema,
  'GET /flows/:id/link': flowLinkSchema,
  'PUT /flows/:id/link': flowLinkSchema,
  'DELETE /flows/:id/link': nothing,
  'GET /links/:token': linkPreviewSchema,
  'POST /links/:token/join': shareAnswerSchema,
  'GET /flows/:id/replies': replyListSchema,
  'POST /shares/:id/replies': sentReplySchema,
  'POST /replies/:id/report': nothing,
  'POST /shares/:id/opened': nothing,
  'GET /classes': classListSchema,
  'PUT /classes/:id': classSchema,
  'DELETE /classes/:id': nothing,
  'DELETE /shares/:id': nothing,
  'GET /inbox': inboxAnswerSchema,
  'POST /inbox/seen': nothing,
  'POST /shares/:id/copy': flowAnswerSchema,
  'POST /shares/:id/report': nothing,
  'GET /blocks': blockListSchema,
  'DELETE /blocks/:id': nothing,
  'POST /device-token': nothing,
  'GET /pushes': pushListSchema,
  'DELETE /pushes/:id': nothing,
  'POST /media': uploadedSchema,
  'GET /media/:key': bytes,
};

/** Throws unless the answer is exactly as its route declares, with no key more or less. */
export function checkAnswer(
  request: string,
  { status, body }: { status: number; body: unknown }
): void {
  const schema = schemaFor(request, status);
  const { data, error } = schema.safeParse(body);
  if (error)
    throw new Error(`${request} answered ${status}: ${z.prettifyError(error)}`);
  // Parsing drops the keys that the schema does not know, at every depth.
  deepStrictEqual(body, data);
}

function schemaFor(request: string, status: number): z.ZodType {
  if (status === NOT_MODIFIED || status === RANGE_NOT_SATISFIABLE)
    return nothing;

  const [, schema] =
    Object.entries(ANSWERS).find(([route]) => matches(route, request)) ?? [];
  // A person whose link is dead is told so on a page.
  if (status === NOT_FOUND && schema === page) return page;
  if (status >= 400) return refusalSchema;

  ok(schema, `${request} has no schema in server/test/answers.ts`);
  equal(schema === nothing, status === NO_CONTENT, `${request}: ${status}`);
  return schema;
}

function matches(route: string, request: string): boolean {
  return new RegExp(`^${route.replace(/:\w+/g, '[^/]+')}(\\?|$)`).test(request);
}
