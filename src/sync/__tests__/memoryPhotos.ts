import { randomUUID } from 'node:crypto';
import { unsentPhotoKey } from '@/rules/unsentPhotos';

/** The phone's folder of picked photos. A picked photo's address is a data URL. */
export function createMemoryPhotos() {
  const files = new Map<string, string>();
  return {
    files,
    async add(uri: string) {
      const key = unsentPhotoKey(randomUUID());
      files.set(key, uri);
      return key;
    },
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
