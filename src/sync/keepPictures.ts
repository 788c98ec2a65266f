import { onlineManager } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { inCatalogOrder } from '@/rules/catalog';
import {
  lockedPhotos,
  picturesToKeep,
  type WantedPicture,
} from '@/rules/offlinePictures';
import { reportError } from '@/services/reportError';
import type { Pictures } from '@/services/types';
import { takeTurns } from '@/storage/turns';
import type { Account } from './account';
import { onResume } from './queryClient';
import type { AccountData, TopicName } from './topics';

/** A burst of edits is looked at once, and after the tap has been drawn. */
const SETTLE_MS = 300;
const RETRY_MS = 60_000;
const TOPICS: TopicName[] = [
  'me',
  'catalog',
  'progress',
  'flows',
  'inbox',
  'log',
];

/** The wanted pictures that the phone still lacked after its last try. */
export const missingPictures = createStore(() => ({
  count: 0,
  isDiskAtFault: false,
}));

function wantedBy(data: AccountData): WantedPicture[] {
  return picturesToKeep({
    poses: inCatalogOrder(Object.values(data.catalog.poses)),
    flows: [...data.flows, ...data.inbox.shares.map(({ flow }) => flow)],
    progress: data.progress,
    log: data.log,
    tier: data.me.entitlement.tier,
  });
}

function report(error: unknown): void {
  reportError(error, 'keeping pictures');
}

/** Keeps on the phone the pictures that the studio will need, and no others. Gives a way to stop. */
export function keepPictures(
  { api, shown, loads }: Account,
  pictures: Pictures
): () => void {
  const running = new AbortController();
  const inTurn = takeTurns();
  const failed = new Set<string>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  const canDownload = (): boolean =>
    !running.signal.aborted && onlineManager.isOnline();

  function removeAllBut(wanted: WantedPicture[]): void {
    // A topic that has not loaded looks empty.
    if (!TOPICS.every((topic) => loads.getState()[topic].isKnown)) return;
    const keys = new Set(wanted.map(({ key }) => key));
    pictures.remove(pictures.keys().filter((key) => !keys.has(key)));
  }

  // One at a time, to leave room for the screen's own requests.
  async function download(wanted: WantedPicture[]): Promise<void> {
    for (const picture of wanted) {
      const { key } = picture;
      if (!canDownload()) return;
      if (pictures.uriOf(key) || failed.has(key)) continue;
      if (!(await pictures.download(picture, api.media(key), running.signal)))
        failed.add(key);
    }
  }

  async function update(): Promise<void> {
    const wanted = wantedBy(shown.getState());
    let isDiskAtFault = false;
    try {
      // Offline nothing is removed, since an Undo could not bring it back.
      if (canDownload()) removeAllBut(wanted);
      await download(wanted);
    } catch (error) {
      // Once, or each try would push another error out of the diagnostics.
      if (!missingPictures.getState().isDiskAtFault) report(error);
      isDiskAtFault = true;
    }
    if (running.signal.aborted) return;
    const keys = wanted.map(({ key }) => key);
    const count = new Set(keys.filter((key) => !pictures.uriOf(key))).size;
    missingPictures.setState({ count, isDiskAtFault });
  }

  function updateSoon(): void {
    clearTimeout(timer);
    timer = setTimeout(() => inTurn(update).catch(report), SETTLE_MS);
  }

  function retry(): void {
    failed.clear();
    updateSoon();
  }

  async function removePaid({ catalog, me }: AccountData): Promise<void> {
    const poses = Object.values(catalog.poses);
    pictures.remove(lockedPhotos(poses, me.entitlement.tier));
    await pictures.forgetSeen();
  }

  const retries = setInterval(retry, RETRY_MS);
  const stops = [
    onResume(retry),
    loads.subscribe(updateSoon),
    shown.subscribe((now, before) => {
      if (before.me.entitlement.premium && !now.me.entitlement.premium)
        removePaid(now).catch(report);
      updateSoon();
    }),
  ];
  updateSoon();

  return () => {
    running.abort();
    clearTimeout(timer);
    clearInterval(retries);
    for (const stop of stops) stop();
    missingPictures.setState(missingPictures.getInitialState());
  };
}
