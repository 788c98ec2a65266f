import type { FastifyInstance } from 'fastify';
import type { ClassList } from '@/rules/schemas/answers';
import { classChangeSchema, classEmails } from '@/rules/schemas/class';
import { email } from '@/rules/schemas/fields';
import { mailboxAddress } from '../auth/address';
import type { Context } from '../context';
import { getWithEtag, sendNothing } from '../http/answers';
import { pathId } from '../http/pathId';
import { deleteClass, listClasses, saveClass } from './queries';

const classRequestSchema = classChangeSchema.extend({
  emails: classEmails(mailboxAddress).optional(),
  // It may hold an address for which an earlier edit was refused.
  base_emails: classEmails(mailboxAddress.or(email)).optional(),
});

export async function classRoutes(
  app: FastifyInstance,
  { pool }: Context
): Promise<void> {
  await getWithEtag(
    app,
    '/classes',
    async ({ caller }): Promise<ClassList> => ({
      classes: await listClasses(pool, caller.userId),
    })
  );

  app.put('/classes/:id', (request) => {
    const change = classRequestSchema.parse(request.body);
    return saveClass(pool, request.caller.userId, pathId(request), change);
  });

  app.delete('/classes/:id', async (request, reply) => {
    await deleteClass(pool, request.caller.userId, pathId(request));
    return sendNothing(reply);
  });
}
