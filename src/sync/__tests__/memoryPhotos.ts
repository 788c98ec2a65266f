import { randomUUID } from 'node:crypto';
import { unsentPhotoKey } from '@/rules/unsentPhotos';

export function uriOfJpeg(bytes: Buffer) {
  return `data:image/jpeg;base64,${bytes.toString('base64')}`;
}

/** The phone's folder of picked photos. A picked photo's address is a data URL. */
export function createMemoryPhotos() {
  const files = new Map<string, string>();

  function addCopy(uri: string) {
    const key = unsentPhotoKey(randomUUID());
    files.set(key, uri);
    return key;
  }

  return {
    files,
    addCopy,
    add: async (uri: string) => addCopy(uri),
    uriOf: (key: string) => files.get(key)!,
    async formOf(key: string) {
      const form = new FormData();
      form.append('file', await (await fetch(files.get(key)!)).blob(), key);
      return form;
    },
    async keepOnly(keys: string[]) {
      for (const key of files.keys())
        if (!keys.includes(key)) files.delete(key);
    },
  };
}
