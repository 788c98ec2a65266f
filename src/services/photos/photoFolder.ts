import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Refusal } from '@/rules/refusals';
import { unsentPhotoKey } from '@/rules/unsentPhotos';
import type { PhotoFolder } from '../types';

/** It is among the documents, since the system may empty the cache where the picker leaves a photo. */
export function photoFolderOf(userId: string): PhotoFolder {
  const folder = new Directory(Paths.document, 'unsent-photos', userId);

  function newKey(): string {
    folder.create({ intermediates: true, idempotent: true });
    return unsentPhotoKey(randomUUID());
  }

  return {
    async add(jpegUri) {
      const key = newKey();
      await new File(jpegUri).move(new File(folder, key));
      return key;
    },
    addCopy(jpegUri) {
      const key = newKey();
      new File(jpegUri).copySync(new File(folder, key));
      return key;
    },
    uriOf: (key) => new File(folder, key).uri,
    async formOf(key) {
      const { exists, uri } = new File(folder, key);
      // The upload would fail like a lost connection, and be tried for ever.
      if (!exists) throw new Refusal('invalid_image');
      // React Native uploads a file from its description, where a browser takes a Blob.
      const file = { uri, name: key, type: 'image/jpeg' } as unknown as Blob;
      const form = new FormData();
      form.append('file', file);
      return form;
    },
    async keepOnly(keys) {
      if (!folder.exists) return;
      if (keys.length === 0) return folder.delete();
      for (const file of folder.list())
        if (!keys.includes(file.name)) file.delete();
    },
  };
}
