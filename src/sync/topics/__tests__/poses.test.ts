import { expect, test, vi } from 'vitest';
import { poseSchema } from '@/rules/schemas/pose';
import phone from '../../../../test/fixtures/1.0.0/phone.json';
import { poses } from '../poses';

const [, stored] = Object.entries(phone.disk).find(([key]) =>
  key.endsWith('cache/catalog')
);
const upgraded = poses.format.open(JSON.parse(stored).value, 1);

test('the poses that 1.0.0 cached have every field that the app reads', () => {
  const cached = Object.values(upgraded.poses);
  expect(poseSchema.array().nonempty().parse(cached)).toEqual(cached);
});

test('the catalog that 1.0.0 cached is fetched whole', async () => {
  const api = { poses: vi.fn(async () => ({ poses: [], cursor: '7' })) };
  await poses.fetch(api, upgraded);
  expect(api.poses).toHaveBeenCalledWith(undefined);
});
