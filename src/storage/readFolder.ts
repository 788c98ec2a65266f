import type { Shelf } from './shelf';

/**
 * Every readable value under `folder`, by name. One that cannot be read is
 * reported and costs the others nothing.
 */
export async function readFolder<Value>(
  shelf: Shelf,
  folder: string,
  onFault: (error: unknown) => void
): Promise<Map<string, Value>> {
  const values = new Map<string, Value>();
  for (const name of await shelf.list(folder)) {
    try {
      const value = await shelf.read<Value>(name);
      if (value !== undefined) values.set(name, value);
    } catch (error) {
      onFault(error);
      // Garbled text never heals. After any other fault, the next launch tries again.
      if (error instanceof SyntaxError) await shelf.remove(name).catch(onFault);
    }
  }
  return values;
}
