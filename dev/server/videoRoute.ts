import type { FastifyInstance } from 'fastify';

/** A browser's <video> sends no headers, so the preview puts them in the query. */
export function addVideoRoute(app: FastifyInstance): void {
  app.get<{ Params: { key: string }; Querystring: Record<string, string> }>(
    '/dev/media/:key',
    async ({ params, query, headers }, reply) => {
      const answer = await app.inject({
        url: `/media/${encodeURIComponent(params.key)}`,
        headers: { ...headers, ...query },
      });
      return reply
        .code(answer.statusCode)
        .headers(answer.headers)
        .send(answer.rawPayload);
    }
  );
}
