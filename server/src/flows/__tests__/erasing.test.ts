import { readdir, readFile } from 'node:fs/promises';
import { expect, it, onTestFinished } from 'vitest';
import { startTestApi } from '../../../test/api';
import { createBlankDatabase } from '../../../test/database';
import { createFlow, shareFlow, textStep } from '../../../test/flows';
import { everythingStored } from '../../../test/stored';
import { newAddress } from '../../../test/users';

const TWO_FLOWS_OF_RELEASE_1 = `
  INSERT INTO profiles (email, display_name) VALUES ('a@example.com', 'Trainee');
  INSERT INTO media (key, content_type, data) VALUES ('sit', 'image/webp', 'x');
  INSERT INTO poses (slug, names, difficulty, photo_keys, thumb_key)
  VALUES ('sit', '{"en": "Sit"}', 'beginner', '{sit}', 'sit');
  INSERT INTO flows (owner_id, title, type, description, music_url, music_kind, deleted_at)
  SELECT id, word, 'routine', word, word, 'youtube', deleted_at
  FROM profiles, (VALUES ('private', now()), ('keepsake', NULL)) flow (word, deleted_at);
  INSERT INTO flow_items (flow_id, pose_id, position, cue)
  SELECT flows.id, poses.id, 0, title FROM flows, poses`;

it('keeps nothing that was written in a deleted flow', async () => {
  const api = await startTestApi();
  onTestFinished(api.close);
  const user = await api.signIn('premium');
  const { id } = await createFlow(user, {
    title: 'private',
    description: 'private',
    music_url: 'https://youtu.be/private1234',
    music_title: 'private',
    items: [{ ...textStep('private'), cue: 'private' }],
  });
  await shareFlow(user, id, newAddress());
  expect(await everythingStored(api.pool)).toContain('private');

  await user.delete(`/flows/${id}`);
  expect(await everythingStored(api.pool)).not.toContain('private');
});

it('erases the flows that were deleted under 1.0.0, and no others', async () => {
  const { pool, drop } = await createBlankDatabase();
  onTestFinished(drop);
  for (const file of (await readdir('server/migrations')).sort()) {
    await pool.query(await readFile(`server/migrations/${file}`, 'utf8'));
    if (file.startsWith('0004')) await pool.query(TWO_FLOWS_OF_RELEASE_1);
  }
  const stored = await everythingStored(pool);
  expect(stored).not.toContain('private');
  expect(stored.match(/keepsake/g)).toHaveLength(4);
});
