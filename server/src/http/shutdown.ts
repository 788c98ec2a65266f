import type { FastifyInstance } from 'fastify';

// For the last answers to reach their phones.
const SENDING_MS = 1000;

/** On closing, lets running requests finish, then cuts whatever is still connected. */
export function drainOnClose(app: FastifyInstance, answerMs: number): void {
  let deadline: ReturnType<typeof setTimeout> | undefined;

  app.addHook('preClose', async () => {
    deadline = setTimeout(
      () => app.server.closeAllConnections(),
      answerMs + SENDING_MS
    );
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (deadline) reply.header('connection', 'close');
    done();
  });
  app.addHook('onClose', async () => clearTimeout(deadline));
}
