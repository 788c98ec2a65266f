import axios, { type AxiosRequestConfig } from 'axios';
import { isRefusalCode, Refusal } from '@/rules/refusals';
import { SERVER_TIME_HEADER } from '@/rules/schemas/fields';

const DEFAULT_TIMEOUT_MS = 20_000;

export interface Connection {
  apiUrl: string;
  token?: string;
  timeoutMs?: number;
  /** Hears the server's clock, in milliseconds, from each answer. */
  onServerTime?: (serverTime: number, roundTripMs: number) => void;
  /** Hears that the token is no longer accepted. */
  onSignedOut?: () => void;
}

/** Rejects with a Refusal when our API said no, and another error when it said nothing. */
export type Send = <Answer = void>(
  request: AxiosRequestConfig
) => Promise<Answer>;

export function authorization(
  token: string | undefined
): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

export function createTransport(connection: Connection): Send {
  const http = axios.create({
    baseURL: connection.apiUrl,
    headers: authorization(connection.token),
    timeout: connection.timeoutMs ?? DEFAULT_TIMEOUT_MS,
    validateStatus: null,
    // A cut-off answer must fail, not arrive as a string.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });

  return async <Answer>(request: AxiosRequestConfig): Promise<Answer> => {
    const sentAt = Date.now();
    const { status, headers, data } = await http.request(request);

    const serverTime = Date.parse(String(headers[SERVER_TIME_HEADER]));
    if (Number.isNaN(serverTime))
      throw new Error('Something other than the API answered');
    connection.onServerTime?.(serverTime, Date.now() - sentAt);

    if (status < 300) return data as Answer;
    if (status === 401) connection.onSignedOut?.();
    throw refusalOf(status, data?.code);
  };
}

/** A newer server may refuse with a code that this version has no words for. */
function refusalOf(status: number, code: unknown): Refusal {
  if (isRefusalCode(code)) return new Refusal(code);
  const passing = status >= 500 || [401, 408, 429].includes(status);
  return new Refusal(passing ? 'server_error' : 'invalid_request');
}
