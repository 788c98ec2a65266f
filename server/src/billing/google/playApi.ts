import { importPKCS8, SignJWT } from 'jose';
import * as z from 'zod';
import type { PlaySettings } from '../settings';

export interface PlayAddresses {
  tokenUrl: string;
  apiUrl: string;
}

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

// A report may make three calls, and the API answers within 14 seconds.
const TIMEOUT_MS = 4000;

// Google's access tokens last an hour.
const TOKEN_REUSE_MS = 30 * 60_000;

// A made-up token, another app's, and one that expired over 60 days ago.
const DISOWNING_STATUSES = [400, 404, 410];

const tokenSchema = z.object({ access_token: z.string() });

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z
    .object({
      obfuscatedExternalAccountId: z.guid().optional().catch(undefined),
    })
    .optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.coerce.date().optional(),
      latestSuccessfulOrderId: z.string().optional(),
      offerDetails: z.object({ basePlanId: z.string() }).optional(),
      autoRenewingPlan: z
        .object({ autoRenewEnabled: z.boolean().optional() })
        .optional(),
    })
  ),
});

const voidedSchema = z.object({
  voidedPurchases: z.array(z.object({ orderId: z.string() })).default([]),
  tokenPagination: z
    .object({ nextPageToken: z.string().optional() })
    .optional(),
});

export type PlaySubscription = z.output<typeof subscriptionSchema>;

/** The Play Developer API. A method rejects when Google gives no verdict. */
interface PlayApi {
  subscription: (token: string) => Promise<PlaySubscription | null>;
  acknowledge: (productId: string, token: string) => Promise<void>;
  /** Those of the last 30 days. */
  voidedOrders: () => Promise<string[]>;
}

export function createPlayApi(
  settings: PlaySettings,
  { tokenUrl, apiUrl }: PlayAddresses
): PlayApi {
  const purchases = `${apiUrl}/androidpublisher/v3/applications/${settings.packageName}/purchases`;
  let access = { token: '', reuseUntil: 0 };

  async function call(method: string, path: string): Promise<Response> {
    if (access.reuseUntil < Date.now())
      access = {
        token: await fetchAccessToken(settings, tokenUrl),
        reuseUntil: Date.now() + TOKEN_REUSE_MS,
      };
    return fetch(`${purchases}/${path}`, {
      method,
      headers: { authorization: `Bearer ${access.token}` },
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
  }

  async function voidedOrders(pageToken?: string): Promise<string[]> {
    // Without type 1, subscriptions are left out.
    const search = new URLSearchParams({ type: '1' });
    if (pageToken) search.set('token', pageToken);
    const response = await call('GET', `voidedpurchases?${search.toString()}`);
    const page = await readAnswer(response, voidedSchema);
    const orders = page.voidedPurchases.map(({ orderId }) => orderId);
    const next = page.tokenPagination?.nextPageToken;
    return next ? [...orders, ...(await voidedOrders(next))] : orders;
  }

  return {
    async subscription(token) {
      const path = `subscriptionsv2/tokens/${encodeURIComponent(token)}`;
      const response = await call('GET', path);
      if (!DISOWNING_STATUSES.includes(response.status))
        return readAnswer(response, subscriptionSchema);
      if ((await response.text()).includes('applicationNotFound'))
        throw new Error('Google Play knows no app by PLAY_PACKAGE_NAME');
      return null;
    },
    async acknowledge(productId, token) {
      const path = `subscriptions/${productId}/tokens/${encodeURIComponent(token)}:acknowledge`;
      await readAnswer(await call('POST', path), z.unknown());
    },
    voidedOrders: () => voidedOrders(),
  };
}

async function fetchAccessToken(
  { clientEmail, privateKey }: PlaySettings,
  tokenUrl: string
): Promise<string> {
  const assertion = await new SignJWT({ scope: SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(clientEmail)
    .setAudience(tokenUrl)
    .setIssuedAt()
    .setExpirationTime('10m')
    .sign(await importPKCS8(privateKey, 'RS256'));
  const response = await fetch(tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  return (await readAnswer(response, tokenSchema)).access_token;
}

async function readAnswer<Answer>(
  response: Response,
  schema: z.ZodType<Answer>
): Promise<Answer> {
  const text = await response.text();
  // The path is left out of the message, since it holds the buyer's token.
  if (!response.ok)
    throw new Error(
      `${new URL(response.url).host} answered ${response.status}`
    );
  return schema.parse(JSON.parse(text || '{}'));
}
