import { test as base, expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { startDevBackend, type DevBackend } from '../../dev/server/backend';
import { PREVIEW_DIRECTORY } from '../../dev/server/exportPreview';
import type { SwitchPositions } from '../../dev/switches';
import { issueCode } from '../../server/src/auth/codes';
import { createBlankDatabase } from '../../server/test/database';
import { createFlow } from '../../server/test/flows';
import { createHttpClient, type HttpClient } from '../../server/test/http';
import { signInDirectly, type Person } from '../../server/test/users';
import type { Tier } from '../../src/rules/schemas/account';
import type { Flow, NewFlow } from '../../src/rules/schemas/flow';
import { createHandsets } from './handsets';
import { Phone } from './phone';

export interface Member extends HttpClient {
  id: string;
  email: string;
  /** Makes a flow of these poses through the API, as another phone would. */
  addFlow: (
    title: string,
    slugs: string[],
    more?: Partial<NewFlow>
  ) => Promise<Flow>;
}

export interface Fixtures {
  newMember: (tier: Tier, person?: Person) => Promise<Member>;
  /** A fresh install that has not been launched. */
  blankPhone: (switches?: Partial<SwitchPositions>) => Promise<Phone>;
  /** The same, launched, and signed in by link if a member is given. */
  newPhone: (
    member?: { email: string },
    switches?: Partial<SwitchPositions>
  ) => Promise<Phone>;
}

interface WorkerFixtures {
  /** Whether the dev overlay is mounted. */
  overlay: boolean;
  /** The real API on a throwaway database with the real catalog. */
  backend: DevBackend;
  handsets: ReturnType<typeof createHandsets>;
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  overlay: [true, { scope: 'worker', option: true }],

  backend: [
    async ({ overlay }, provide) => {
      const database = await createBlankDatabase();
      const backend = await startDevBackend({
        databaseUrl: database.url,
        preview: { directory: PREVIEW_DIRECTORY, overlay },
      });
      await provide(backend);
      await backend.close();
      await database.drop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  handsets: [
    ({ browser, backend }, provide) =>
      provide(createHandsets(browser, backend.previewUrl)),
    { scope: 'worker' },
  ],

  async newMember({ backend }, provide) {
    const { rows } = await backend.pool.query('SELECT slug, id FROM poses');
    const poseIds = new Map(rows.map(({ slug, id }) => [slug, id]));
    const itemOf = (slug: string) => ({
      id: randomUUID(),
      pose_id: poseIds.get(slug),
      cue: null,
    });

    await provide(async (tier, person) => {
      const { token, profile } = await signInDirectly(
        backend.pool,
        tier,
        person
      );
      const http = createHttpClient(backend.apiUrl, token);
      return {
        ...http,
        id: profile.id,
        email: profile.email,
        addFlow: (title, slugs, more) =>
          createFlow(http, { title, items: slugs.map(itemOf), ...more }),
      };
    });
  },

  async blankPhone(
    {
      backend,
      handsets,
      locale,
      deviceScaleFactor,
      isMobile,
      viewport,
      colorScheme,
      reducedMotion,
    },
    provide
  ) {
    const crashes: Error[] = [];

    await provide(async (switches) => {
      const page = await handsets.lend({ locale, deviceScaleFactor, isMobile });
      await page.setViewportSize(viewport!);
      await page.emulateMedia({ colorScheme, reducedMotion });
      page.on('pageerror', (error) => crashes.push(error));
      const phone = new Phone(page, backend.apiUrl);
      await phone.store(
        'lyrid-dev/switches',
        // Few journeys need the whole catalog's pictures on the phone.
        JSON.stringify({ downloads: 'stall', ...switches })
      );
      return phone;
    });

    // What one journey changed must not reach the next.
    await handsets.takeAllBack();
    await backend.pool.query(`
      UPDATE app_versions SET latest = '1.0.0', min_supported = '1.0.0';
      UPDATE poses SET published = true WHERE NOT published;
      DELETE FROM flow_links;
      DELETE FROM rate_limits`);
    expect(crashes).toEqual([]);
  },

  async newPhone({ backend, blankPhone }, provide) {
    await provide(async (member, switches) => {
      const phone = await blankPhone(switches);
      const code = member && (await issueCode(backend.pool, member.email));
      await phone.relaunch(code ? `/sign-in?code=${code}` : '/');
      if (member) await expect(phone.page.getByRole('tablist')).toBeVisible();
      return phone;
    });
  },
});

export { expect };
