import { REFUSAL_STATUS, type RefusalCode } from '@/rules/refusals';
import { checkAnswer } from './answers';

interface Answer<Body> {
  status: number;
  headers: Headers;
  /** Parsed JSON, the text of a page, or else a Buffer. */
  body: Body;
}

type HeaderValues = Record<string, string>;
type Read = <Body = unknown>(
  path: string,
  headers?: HeaderValues
) => Promise<Answer<Body>>;
type Write = <Body = unknown>(
  path: string,
  body?: unknown,
  headers?: HeaderValues
) => Promise<Answer<Body>>;

/**
 * Resolves with every answer that is as its schema declares, refusals included.
 * A body goes as JSON, unless it is a string or a form.
 */
export interface HttpClient {
  get: Read;
  delete: Read;
  post: Write;
  put: Write;
}

export function createHttpClient(
  url: string,
  token?: string,
  check = checkAnswer
): HttpClient {
  async function send<Body>(
    method: string,
    path: string,
    body: unknown,
    headers?: HeaderValues
  ): Promise<Answer<Body>> {
    const isForm = body instanceof FormData;
    const response = await fetch(`${url}${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined &&
          !isForm && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isForm || typeof body === 'string' ? body : JSON.stringify(body),
    });
    const answer = {
      status: response.status,
      headers: response.headers,
      body: (await readBody(response)) as Body,
    };
    check(`${method} ${path}`, answer);
    return answer;
  }

  return {
    get: (path, headers) => send('GET', path, undefined, headers),
    delete: (path, headers) => send('DELETE', path, undefined, headers),
    post: (path, body, headers) => send('POST', path, body, headers),
    put: (path, body, headers) => send('PUT', path, body, headers),
  };
}

async function readBody(response: Response): Promise<unknown> {
  const type = response.headers.get('content-type') ?? '';
  if (type.startsWith('application/json')) return response.json();
  if (type.startsWith('text/')) return response.text();
  return Buffer.from(await response.arrayBuffer());
}

/** What an answer that refuses with this code matches. */
export function refusal(code: RefusalCode): object {
  return { status: REFUSAL_STATUS[code], body: { code } };
}
