import Fastify, { type FastifyInstance } from 'fastify';
import { accountRoutes } from './account/routes';
import { requireSession } from './auth/authenticate';
import { signInRoutes } from './auth/routes';
import { billingRoutes, storeRoutes } from './billing/routes';
import { catalogRoutes } from './catalog/routes';
import { classRoutes } from './classes/routes';
import type { Config } from './config';
import type { Context } from './context';
import { openPool } from './database/pool';
import { exportRoutes } from './export/routes';
import { flowRoutes } from './flows/routes';
import { addCommonHeaders } from './http/answers';
import { acceptJsonBodies } from './http/bodies';
import { answerInTime } from './http/deadline';
import { loggingOptions, type LogStream } from './http/logging';
import { answerError, answerNotFound, answerUnroutable } from './http/refusals';
import { drainOnClose } from './http/shutdown';
import { runJobs } from './jobs/runner';
import { SERVER_LIMITS, TIME_LIMITS, type TimeLimits } from './limits';
import { logRoutes } from './log/routes';
import { mediaRoutes } from './media/routes';
import { pageRoutes } from './pages/routes';
import { progressRoutes } from './progress/routes';
import { pushRoutes } from './push/routes';
import type { Services } from './services';
import { linkRoutes } from './sharing/linkRoutes';
import { replyRoutes } from './sharing/replyRoutes';
import { sharingRoutes } from './sharing/routes';
import { statusRoutes } from './status/routes';

const LONGEST_MEDIA_KEY = 200;

interface AppOptions {
  config: Config;
  services: Services;
  /** Standard output by default. */
  logStream?: LogStream;
  timeLimits?: TimeLimits;
}

/** The API, ready to listen. Closing it releases everything that it opened. */
export async function buildApp({
  config,
  services,
  logStream,
  timeLimits = TIME_LIMITS,
}: AppOptions): Promise<FastifyInstance> {
  const app = Fastify({
    ...loggingOptions(config.logLevel, logStream),
    trustProxy: config.trustedProxies,
    bodyLimit: SERVER_LIMITS.bodyBytes,
    requestTimeout: SERVER_LIMITS.requestSeconds * 1000,
    connectionTimeout: timeLimits.stalledPhoneMs,
    routerOptions: {
      maxParamLength: LONGEST_MEDIA_KEY,
      ignoreTrailingSlash: true,
    },
    frameworkErrors: answerUnroutable,
    return503OnClosing: false,
  });
  const pool = openPool(config.databaseUrl, config.poolSize, timeLimits);
  const context: Context = { config, services, pool, timeLimits };

  app.addHook('onClose', () => pool.end());
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(answerNotFound);
  acceptJsonBodies(app);
  addCommonHeaders(app);
  answerInTime(app, timeLimits.answerMs);
  drainOnClose(app, timeLimits.answerMs);
  runJobs(app, context);

  await app.register(statusRoutes, context);
  await app.register(pageRoutes, context);
  await app.register(signInRoutes, context);
  await app.register(storeRoutes, context);
  await app.register(async (signedIn) => {
    requireSession(signedIn, pool);
    await signedIn.register(accountRoutes, context);
    await signedIn.register(billingRoutes, context);
    await signedIn.register(catalogRoutes, context);
    await signedIn.register(progressRoutes, context);
    await signedIn.register(logRoutes, context);
    await signedIn.register(exportRoutes, context);
    await signedIn.register(flowRoutes, context);
    await signedIn.register(sharingRoutes, context);
    await signedIn.register(linkRoutes, context);
    await signedIn.register(replyRoutes, context);
    await signedIn.register(classRoutes, context);
    await signedIn.register(pushRoutes, context);
    await signedIn.register(mediaRoutes, context);
  });
  return app;
}
