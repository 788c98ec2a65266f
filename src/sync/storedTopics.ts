import { reportError } from '@/services/reportError';
import { readParts, writeParts, type Parts } from '@/storage/parts';
import type { Shelf } from '@/storage/shelf';
import { topicNamed, type TopicName } from './topics';

const FOLDER = 'cache/';

/** The cache's copy on disk. */
interface StoredTopics {
  /** An unreadable topic counts as not stored, and so is fetched whole. */
  read: (topic: TopicName) => Promise<unknown>;
  /** Resolves once the data is on disk. The very data that is there already is not written again. */
  write: (topic: TopicName, data: unknown) => Promise<void>;
  forget: () => Promise<void>;
}

export function openStoredTopics(
  shelf: Shelf,
  onStorageFault: (error: unknown) => void
): StoredTopics {
  const onDisk = new Map<TopicName, unknown>();
  const lastWrites = new Map<TopicName, Promise<void>>();

  function store(topic: TopicName, data: unknown): Promise<void> {
    const { format, isLarge } = topicNamed(topic);
    if (!isLarge) return shelf.write(FOLDER + topic, data, format);
    const stored = onDisk.get(topic) as Parts | undefined;
    return writeParts(shelf, FOLDER + topic, format, data as Parts, stored);
  }

  return {
    async read(topic) {
      const { format, isLarge } = topicNamed(topic);
      const reading = isLarge
        ? readParts(shelf, FOLDER + topic, format)
        : shelf.read(FOLDER + topic, format);
      const data = await reading.catch((error: unknown) =>
        reportError(error, 'reading the cache')
      );
      onDisk.set(topic, data);
      return data;
    },
    async write(topic, data) {
      if (data !== undefined && data !== onDisk.get(topic)) {
        lastWrites.set(topic, store(topic, data).catch(onStorageFault));
        onDisk.set(topic, data);
      }
      await lastWrites.get(topic);
    },
    forget: () => shelf.removeFolder(FOLDER),
  };
}
