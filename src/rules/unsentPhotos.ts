/** A photo that only this phone has goes by a key like this until the server gives it one. */
const UNSENT_KEYS = /unsent-[\da-f-]{36}\.jpg/g;

export function unsentPhotoKey(randomId: string): string {
  return `unsent-${randomId}.jpg`;
}

export function isUnsentPhoto(key: string): boolean {
  return key.startsWith('unsent-');
}

/** Every unsent photo that a value names, however deep in it. */
export function unsentPhotosIn(value: unknown): string[] {
  return JSON.stringify(value).match(UNSENT_KEYS) ?? [];
}
