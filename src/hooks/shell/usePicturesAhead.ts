import { useEffect, useRef } from 'react';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { picturesToKeep } from '@/rules/offlinePictures';
import { useOnline } from '../useOnline';
import { usePoses } from '../poses/usePoses';
import { useShown, useTier } from '../useShown';

const RETRY_MS = 60_000;

/** Fetches the pictures that the studio will need, one at a time, to leave room for the screen's own. */
export function usePicturesAhead(): void {
  const { api } = useAccount();
  const { pictures } = useServices();
  const online = useOnline();
  const poses = usePoses();
  const tier = useTier();
  const flows = useShown((data) => data.flows);
  const inbox = useShown((data) => data.inbox.shares);
  const fetched = useRef(new Set<string>());

  useEffect(() => {
    if (!online) return undefined;
    const keys = picturesToKeep(
      poses,
      [...flows, ...inbox.map(({ flow }) => flow)],
      tier
    );
    const missing = (): string[] =>
      keys.filter((key) => !fetched.current.has(key));
    let stopped = false;
    let retry: ReturnType<typeof setTimeout> | undefined;

    async function fetchMissing(): Promise<void> {
      for (const key of missing()) {
        const { uri, headers } = api.media(key);
        if (await pictures.fetchAhead(uri, headers)) fetched.current.add(key);
        if (stopped) return;
      }
      if (missing().length > 0)
        retry = setTimeout(() => void fetchMissing(), RETRY_MS);
    }

    void fetchMissing();
    return () => {
      stopped = true;
      clearTimeout(retry);
    };
  }, [api, pictures, online, poses, tier, flows, inbox]);
}
