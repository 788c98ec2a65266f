import type { Pictures } from '@/services/types';

const uris = new Map<string, string>();

/** A page has no files. These last until it reloads, and its HTTP cache longer. */
export const browserPictures: Pictures = {
  keys: () => [...uris.keys()],
  uriOf: (key) => uris.get(key),
  async download({ key }, { uri, headers }, signal) {
    const blob = await fetch(uri, { headers, signal })
      .then((response) => (response.ok ? response.blob() : null))
      .catch(() => null);
    if (blob) uris.set(key, URL.createObjectURL(blob));
    return blob !== null;
  },
  adopt: (key, dataUrl) => void uris.set(key, dataUrl),
  remove: (keys) => keys.forEach((key) => uris.delete(key)),
  // A page cannot empty the HTTP cache.
  forgetSeen: async () => {},
  forgetPrivate: async () => uris.clear(),
};
