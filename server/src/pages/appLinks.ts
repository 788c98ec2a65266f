import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import type { PhonePlatform } from '@/rules/schemas/device';
import type { Context } from '../context';
import { query } from '../database/query';

const ANDROID_PACKAGE = 'app.lyrid';

const STORE_NAMES = { ios: 'App Store', android: 'Google Play' };

/** The two files by which a phone learns that the app may open a flow's link. */
export async function appLinkRoutes(
  app: FastifyInstance,
  { config }: Context
): Promise<void> {
  app.get('/.well-known/apple-app-site-association', async () => ({
    applinks: {
      details: [{ appIDs: config.iosAppIds, components: [{ '/': '/f/*' }] }],
    },
  }));

  app.get('/.well-known/assetlinks.json', async () => [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: ANDROID_PACKAGE,
        sha256_cert_fingerprints: config.androidFingerprints,
      },
    },
  ]);
}

/** Where to get the app. */
export async function readStoreLinks(
  pool: Pool
): Promise<{ label: string; url: string }[]> {
  const stores = await query<{ platform: PhonePlatform; url: string }>(
    pool,
    'SELECT platform, store_url AS url FROM app_versions ORDER BY platform'
  );
  return stores.map(({ platform, url }) => ({
    label: STORE_NAMES[platform],
    url,
  }));
}
