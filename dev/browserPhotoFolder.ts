import { randomUUID } from 'expo-crypto';
import { unsentPhotoKey } from '@/rules/unsentPhotos';
import type { PhotoFolder } from '@/services/types';

async function blobAt(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function toDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** A page has no files, so the photos are data URLs in its storage. */
export function browserPhotoFolder(userId: string): PhotoFolder {
  const prefix = `lyrid-dev/photos/${userId}/`;
  const uriOf = (key: string): string =>
    localStorage.getItem(prefix + key) ?? '';

  async function store(key: string, jpegUri: string): Promise<void> {
    localStorage.setItem(prefix + key, await toDataUrl(await blobAt(jpegUri)));
  }

  return {
    uriOf,
    async add(jpegUri) {
      const key = unsentPhotoKey(randomUUID());
      await store(key, jpegUri);
      return key;
    },
    addCopy(jpegUri) {
      const key = unsentPhotoKey(randomUUID());
      localStorage.setItem(prefix + key, jpegUri);
      // That address lasts only until the page reloads.
      void store(key, jpegUri);
      return key;
    },
    async formOf(key) {
      const form = new FormData();
      form.append('file', await blobAt(uriOf(key)), key);
      return form;
    },
    async keepOnly(keys) {
      for (const name of Object.keys(localStorage))
        if (
          name.startsWith(prefix) &&
          !keys.includes(name.slice(prefix.length))
        )
          localStorage.removeItem(name);
    },
  };
}
