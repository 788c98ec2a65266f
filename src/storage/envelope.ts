import type { Disk } from './types';

/** At most 900 KB of UTF-8. Android cannot read back an entry over 2 MB. */
const PIECE_LENGTH = 300_000;

/** What a key holds: a small value itself, or the keys of a large one's pieces. */
interface Envelope {
  version: number;
  value?: unknown;
  pieces?: string[];
}

export function isPiece(key: string): boolean {
  return key.includes('#');
}

/** What these keys hold, in one trip to the disk. Empty if it cannot read them all. */
export async function readAhead(
  disk: Disk,
  keys: readonly string[]
): Promise<Map<string, string | null>> {
  // Reading each by itself then finds the one at fault, and reports it.
  return new Map(
    keys.length > 0 ? await disk.multiGet(keys).catch(() => []) : []
  );
}

export async function readValue(
  disk: Disk,
  key: string,
  alreadyRead?: string | null
): Promise<{ version: number; value: unknown } | undefined> {
  const stored = alreadyRead ?? (await disk.getItem(key));
  if (stored === null) return undefined;

  const { version, value, pieces }: Envelope = JSON.parse(stored);
  if (!pieces) return { version, value };

  const texts = await Promise.all(pieces.map((piece) => disk.getItem(piece)));
  if (texts.includes(null)) throw new Error('A value has lost a piece');
  return { version, value: JSON.parse(texts.join('')) };
}

/** The envelope goes last, so a write that is cut short leaves the old value whole. */
export async function writeValue(
  disk: Disk,
  key: string,
  version: number,
  value: unknown
): Promise<void> {
  const json = JSON.stringify(value);
  const oldPieces = await piecesOf(disk, key);

  if (json.length <= PIECE_LENGTH) {
    await disk.setItem(key, `{"version":${version},"value":${json}}`);
    return removeKeys(disk, oldPieces);
  }

  const firstFree = Number(oldPieces.at(-1)?.split('#')[1] ?? 0) + 1;
  const pieces: string[] = [];
  try {
    for (const text of split(json)) {
      const piece = `${key}#${firstFree + pieces.length}`;
      await disk.setItem(piece, text);
      pieces.push(piece);
    }
    await disk.setItem(key, JSON.stringify({ version, pieces }));
  } catch (error) {
    // Left behind, they would take the last of the room that edits need.
    await removeKeys(disk, pieces);
    throw error;
  }
  return removeKeys(disk, oldPieces);
}

export async function removeValue(disk: Disk, key: string): Promise<void> {
  await removeKeys(disk, [key, ...(await piecesOf(disk, key))]);
}

export async function removeKeys(
  disk: Disk,
  keys: readonly string[]
): Promise<void> {
  // AsyncStorage rejects an empty list.
  if (keys.length > 0) await disk.multiRemove(keys);
}

async function piecesOf(disk: Disk, key: string): Promise<string[]> {
  try {
    const { pieces }: Envelope = JSON.parse((await disk.getItem(key)) ?? '{}');
    return pieces ?? [];
  } catch {
    // Whoever reads a damaged value reports it. It must still be replaceable.
    return [];
  }
}

/** Never cuts inside an emoji: half of one does not survive being stored as UTF-8. */
function split(json: string): string[] {
  const texts: string[] = [];
  for (let start = 0; start < json.length;) {
    const cut = start + PIECE_LENGTH;
    const end = (json.codePointAt(cut - 1) ?? 0) > 0xffff ? cut - 1 : cut;
    texts.push(json.slice(start, end));
    start = end;
  }
  return texts;
}
