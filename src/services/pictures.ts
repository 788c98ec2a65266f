import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { LIMITS } from '@/rules/limits';
import { reportError } from './reportError';
import type { Pictures } from './types';

/** A file is written in `partial`, and moves to its folder only once it is whole. */
type FolderName = 'public' | 'private' | 'partial';

/** Among the documents, since iOS empties expo-image's cache after a week. */
function folder(name: FolderName): Directory {
  return new Directory(Paths.document, 'pictures', name);
}

// A key may hold a slash, and the file system would decode a percent sign.
function fileNameOf(key: string): string {
  return encodeURIComponent(key).replaceAll('%', '=');
}

function keyOf(fileName: string): string {
  return decodeURIComponent(fileName.replaceAll('=', '%'));
}

function newFile(name: FolderName, key: string): File {
  folder(name).create({ intermediates: true, idempotent: true });
  return new File(folder(name), fileNameOf(key));
}

function erase(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** A failed download's error does not tell. */
function isDiskFull(): boolean {
  return Paths.availableDiskSpace < LIMITS.coverBytes;
}

/** Each kept file's address, by its key. */
function readFolders(): Map<string, string> {
  try {
    erase(folder('partial'));
    const files = [folder('public'), folder('private')].flatMap((each) =>
      each.exists ? each.list() : []
    );
    return new Map(files.map(({ name, uri }) => [keyOf(name), uri]));
  } catch (error) {
    reportError(error, 'listing the kept pictures');
    return new Map();
  }
}

async function forgetSeen(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

export function createPictures(): Pictures {
  let uris: Map<string, string> | undefined;
  // Read on first use, which the background check never makes.
  const kept = (): Map<string, string> => (uris ??= readFolders());

  function moveIn(whole: File, name: FolderName, key: string): void {
    const file = newFile(name, key);
    whole.moveSync(file, { overwrite: true });
    kept().set(key, file.uri);
  }

  return {
    keys: () => [...kept().keys()],
    uriOf: (key) => kept().get(key),
    async download({ key, isPublic }, { uri, headers }, signal) {
      if (kept().has(key)) return true;
      const partial = newFile('partial', randomUUID());
      const [download] = await Promise.allSettled([
        File.downloadFileAsync(uri, partial, { headers, signal }),
      ]);
      const isWanted = download.status === 'fulfilled' && !signal.aborted;
      if (isWanted) moveIn(partial, isPublic ? 'public' : 'private', key);
      else erase(partial);
      // Any other failure is ordinary: the signal drops, or the server refuses.
      if (download.status === 'rejected' && isDiskFull()) throw download.reason;
      return isWanted;
    },
    adopt(key, fileUri) {
      if (kept().has(key)) return;
      try {
        const partial = newFile('partial', randomUUID());
        new File(fileUri).copySync(partial);
        moveIn(partial, 'private', key);
      } catch (error) {
        reportError(error, 'keeping an uploaded photo');
      }
    },
    remove(keys) {
      for (const key of keys) {
        const uri = kept().get(key);
        kept().delete(key);
        if (uri) erase(new File(uri));
      }
    },
    forgetSeen,
    async forgetPrivate() {
      uris = undefined;
      erase(folder('private'));
      await forgetSeen();
    },
  };
}
