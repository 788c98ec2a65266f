import { jest } from '@jest/globals';
import * as catalog from '@/rules/catalog';

/** The slugs of the poses whose cards, rows or hearts rendered meanwhile. Each looks up its name. */
export async function posesRenderedDuring(activity: () => Promise<unknown>) {
  const poseName = jest.spyOn(catalog, 'poseName');
  try {
    await activity();
    return [
      ...new Set<string>(poseName.mock.calls.map(([pose]) => pose.slug)),
    ].sort();
  } finally {
    poseName.mockRestore();
  }
}
