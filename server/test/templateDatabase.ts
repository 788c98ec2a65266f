import { createTestDatabase } from './database';

/** Migrates one database before vitest starts, for each test file to copy. */
export default async function setUp(): Promise<() => Promise<void>> {
  const template = await createTestDatabase();
  process.env.TEST_TEMPLATE = template.name;
  return template.drop;
}
