import { expect, test, vi } from 'vitest';
import { createSessionStore } from '../sessionStore';
import { createMemoryDisk, createMemoryKeychain } from './memoryDisk';

async function signedIn() {
  const disk = createMemoryDisk();
  const keychain = createMemoryKeychain();
  const sessions = createSessionStore(keychain, disk);
  await sessions.write({ userId: 'trainee', token: 'first' });
  return { disk, keychain, sessions };
}

test('a reinstall starts signed out, though the keychain outlasts it', async () => {
  const { keychain } = await signedIn();
  expect(
    await createSessionStore(keychain, createMemoryDisk()).read()
  ).toBeNull();
});

test("a sign-in cut short never pairs one user with another's token", async () => {
  const { disk, sessions } = await signedIn();
  vi.spyOn(disk, 'setItem').mockRejectedValue(new Error('disk I/O error'));
  await expect(
    sessions.write({ userId: 'coach', token: 'second' })
  ).rejects.toThrow();
  expect(await sessions.read()).toBeNull();
});

test('signing out holds even when the disk fails', async () => {
  const { disk, sessions } = await signedIn();
  vi.spyOn(disk, 'multiRemove').mockRejectedValue(new Error('disk I/O error'));
  await expect(sessions.clear()).rejects.toThrow();
  expect(await sessions.read()).toBeNull();
});
