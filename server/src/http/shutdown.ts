import type { FastifyInstance } from 'fastify';

const GRACE_MS = 5000;

/** On closing, lets running requests finish, then cuts whatever is still connected. */
export function drainOnClose(app: FastifyInstance): void {
  let deadline: ReturnType<typeof setTimeout> | undefined;

  app.addHook('preClose', async () => {
    deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (deadline) reply.header('connection', 'close');
    done();
  });
  app.addHook('onClose', async () => clearTimeout(deadline));
}
