import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';

/** Answers on loopback as Apple's and Google's key and token servers do. */
export async function startProviderServer() {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const keys = [{ ...(await exportJWK(publicKey)), kid: 'current' }];
  const posts = [];
  const failing = new Set<string>();

  const server = createServer(async (request, response) => {
    const form = Object.fromEntries(new URLSearchParams(await text(request)));
    if (request.method === 'POST') posts.push({ path: request.url, ...form });
    const answer =
      request.url === '/auth/token'
        ? { refresh_token: `refresh-${form.code}` }
        : { keys };
    response.statusCode = failing.has(request.url) ? 503 : 200;
    response.end(JSON.stringify(answer));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    posts,
    failing,
    sign: (claims, key = privateKey) =>
      new SignJWT(claims)
        .setProtectedHeader({ alg: 'RS256', kid: 'current' })
        .sign(key),
    close: () => server.close(),
  };
}
