import axios, {
  AxiosError,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import { Abandoned, isRefusalCode, NoAnswer, Refusal } from '@/rules/refusals';
import { ACCOUNT_HEADER, SERVER_TIME_HEADER } from '@/rules/schemas/fields';

const DEFAULT_TIMEOUT_MS = 20_000;
const NOT_MODIFIED = 304;

export interface Connection {
  apiUrl: string;
  token?: string;
  timeoutMs?: number;
  /** Hears the server's clock, in milliseconds, from each answer. */
  onServerTime?: (serverTime: number, roundTripMs: number) => void;
  /** Hears that the token is no longer accepted. */
  onSignedOut?: (why: 'expired' | 'deleted') => void;
}

/** Each rejects with a Refusal when our API said no, and with NoAnswer when it said nothing. */
interface Transport {
  send: <Answer = void>(request: AxiosRequestConfig) => Promise<Answer>;
  /** For a list that is fetched again and again: an unchanged one is not sent twice. */
  getList: <Answer>(url: string) => Promise<Answer>;
  close: () => void;
}

export function authorization(
  token: string | undefined
): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

export function isTimeout({ message }: NoAnswer): boolean {
  return message === AxiosError.ECONNABORTED;
}

export function createTransport(connection: Connection): Transport {
  const http = axios.create({
    baseURL: connection.apiUrl,
    headers: authorization(connection.token),
    timeout: connection.timeoutMs ?? DEFAULT_TIMEOUT_MS,
    validateStatus: null,
    // A cut-off answer must fail, not arrive as a string.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });
  const lists = new Map<string, { etag?: string; data: unknown }>();
  let isClosed = false;

  function requireOpen(): void {
    if (isClosed) throw new Abandoned();
  }

  async function exchange(request: AxiosRequestConfig): Promise<AxiosResponse> {
    requireOpen();
    const sentAt = Date.now();
    const answer = await http
      .request(request)
      .catch((error: unknown) => {
        // Axios's own error holds the token and the request's body.
        throw axios.isAxiosError(error) ? new NoAnswer(error.code) : error;
      })
      .finally(requireOpen);
    const { status, headers, data } = answer;

    const serverTime = Date.parse(String(headers[SERVER_TIME_HEADER]));
    if (Number.isNaN(serverTime))
      throw new NoAnswer('Something other than the API answered');
    connection.onServerTime?.(serverTime, Date.now() - sentAt);

    if (status < 300 || status === NOT_MODIFIED) return answer;
    if (status === 401)
      connection.onSignedOut?.(
        headers[ACCOUNT_HEADER] === 'deleted' ? 'deleted' : 'expired'
      );
    throw refusalOf(status, data?.code);
  }

  return {
    send: async (request) => (await exchange(request)).data,
    async getList(url) {
      const known = lists.get(url);
      const { status, headers, data } = await exchange({
        url,
        headers: { 'If-None-Match': known?.etag },
      });
      if (known && status === NOT_MODIFIED) return known.data;
      lists.set(url, { etag: headers.etag, data });
      return data;
    },
    close() {
      isClosed = true;
    },
  };
}

/** A newer server may refuse with a code that this version has no words for. */
function refusalOf(status: number, code: unknown): Refusal {
  if (isRefusalCode(code)) return new Refusal(code);
  const passing = status >= 500 || [401, 408, 429].includes(status);
  return new Refusal(passing ? 'server_error' : 'invalid_request');
}
