import { randomUUID } from 'node:crypto';
import Fastify from 'fastify';
import { exportPKCS8, generateKeyPair, jwtVerify } from 'jose';
import { inDays } from './certificates';

const PURCHASES = '/androidpublisher/v3/applications/app.lyrid/purchases';
const CLIENT_EMAIL = 'billing@lyrid.test';
const ACCESS_TOKEN = 'access';

function describeSubscription(held) {
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${held.state}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${held.acknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    linkedPurchaseToken: held.replaces,
    externalAccountIdentifiers: { obfuscatedExternalAccountId: held.buyerId },
    lineItems: [
      {
        productId: held.productId,
        expiryTime: held.expiry && new Date(held.expiry).toISOString(),
        latestSuccessfulOrderId: held.orderId,
        offerDetails: { basePlanId: held.plan },
        autoRenewingPlan: { autoRenewEnabled: held.state !== 'CANCELED' },
      },
    ],
  };
}

/** Answers on loopback as Google's token server and the Play Developer API do. */
export async function startPlayServer() {
  const keys = await generateKeyPair('RS256', { extractable: true });
  const subscriptions = new Map();
  const voided: string[] = [];
  /** A request whose path holds one of these texts gets its status. */
  const failing = new Map<string, number>();

  const server = Fastify();
  server.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (_, form) => Object.fromEntries(new URLSearchParams(form))
  );
  server.addHook('onRequest', async ({ url, headers }, reply) => {
    for (const [text, status] of failing)
      if (url.includes(text)) return reply.code(status).send();
    if (url !== '/token' && headers.authorization !== `Bearer ${ACCESS_TOKEN}`)
      return reply.code(401).send();
  });
  server.post('/token', async ({ body }, reply) => {
    const { payload } = await jwtVerify(body.assertion, keys.publicKey, {
      issuer: CLIENT_EMAIL,
      audience: `${apiUrl}/token`,
    });
    return body.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      payload.scope === 'https://www.googleapis.com/auth/androidpublisher'
      ? { access_token: ACCESS_TOKEN }
      : reply.code(400).send();
  });
  server.get(
    `${PURCHASES}/subscriptionsv2/tokens/:token`,
    async ({ params }, reply) => {
      const held = subscriptions.get(params.token);
      return held ? describeSubscription(held) : reply.code(400).send();
    }
  );
  server.post(
    `${PURCHASES}/subscriptions/premium/tokens/:token(^[^:]+)::acknowledge`,
    async ({ params }, reply) => {
      subscriptions.get(params.token).acknowledged = true;
      return reply.code(204).send();
    }
  );
  // One order a page.
  server.get(`${PURCHASES}/voidedpurchases`, async ({ query }) => {
    const page = Number(query.token ?? 0);
    if (query.type !== '1' || page === voided.length) return {};
    return {
      voidedPurchases: [{ orderId: voided[page] }],
      tokenPagination: { nextPageToken: String(page + 1) },
    };
  });
  const apiUrl = await server.listen({ host: '127.0.0.1', port: 0 });

  return {
    addresses: { apiUrl, tokenUrl: `${apiUrl}/token` },
    settings: {
      packageName: 'app.lyrid',
      clientEmail: CLIENT_EMAIL,
      privateKey: await exportPKCS8(keys.privateKey),
    },
    subscriptions,
    voided,
    failing,
    /** Gives the subscription. Changing it changes what Google answers. */
    sell(buyer, fields = {}) {
      const held = {
        token: `play.${randomUUID()}`,
        orderId: `GPA.${randomUUID()}`,
        buyerId: buyer?.id,
        productId: 'premium',
        plan: 'monthly',
        state: 'ACTIVE',
        expiry: inDays(30),
        acknowledged: false,
        ...fields,
      };
      subscriptions.set(held.token, held);
      return held;
    },
    close: () => server.close(),
  };
}
