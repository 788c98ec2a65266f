import type * as z from 'zod';

/** Turns a value of one version into the next. Once released, it is never changed. */
type Upgrade = (older: never) => unknown;

/** How one kind of value is kept on disk. */
export interface Format<Value> {
  versionOf(value: Value): number;
  /** Brings a stored value up to date. Throws if today's code cannot use it. */
  open(stored: unknown, version: number): Value;
}

/** The first upgrade turns version 1 into 2, so adding one raises the version. */
export function format<Value>(
  shape: z.ZodType<Value>,
  upgrades: readonly Upgrade[] = []
): Format<Value> {
  const latest = upgrades.length + 1;
  return {
    versionOf: () => latest,
    open(stored, version) {
      if (!(version >= 1 && version <= latest))
        throw new Error(`Version ${version} is unknown`);
      let value = stored;
      for (const upgrade of upgrades.slice(version - 1))
        value = upgrade(value as never);
      // Only a check: parsing would drop whatever the shape does not name.
      shape.parse(value);
      return value as Value;
    },
  };
}
