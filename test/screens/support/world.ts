import {
  fakeIdentityVerifier,
  fakeReceiptVerifier,
} from '../../../dev/server/verifiers';
import { startTestApi } from '../../../server/test/api';
import * as flows from '../../../server/test/flows';
import * as sharing from '../../../server/test/sharing';
import * as log from '../../../server/test/log';

declare global {
  /** What needs plain Node: the real API, its test helpers, and the phone's layout engine. */
  var world: Awaited<ReturnType<typeof startWorld>>;
}

export async function startWorld() {
  return {
    ...flows,
    ...sharing,
    ...log,
    yoga: await import('yoga-layout'),
    api: await startTestApi({
      services: {
        receipts: fakeReceiptVerifier,
        identities: { google: fakeIdentityVerifier('google') },
      },
    }),
  };
}
