import type { Format } from './format';
import type { Shelf } from './shelf';

export type OnUnreadable = (name: string, error: unknown) => void;

/**
 * Every readable value under `folder`, by name. One that cannot be read costs
 * the others nothing, and stays on disk: a later launch or version may read it.
 */
export async function readFolder<Value>(
  shelf: Shelf,
  folder: string,
  format: Format<Value>,
  onUnreadable: OnUnreadable
): Promise<Map<string, Value>> {
  const values = new Map<string, Value>();
  for (const name of await shelf.list(folder)) {
    try {
      const value = await shelf.read(name, format);
      if (value !== undefined) values.set(name, value);
    } catch (error) {
      onUnreadable(name, error);
    }
  }
  return values;
}
