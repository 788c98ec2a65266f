import type { TestApi } from '../../../test/api';
import { newAddress } from '../../../test/users';

/** Asks for a sign-in link, and reads its code from the mailbox. */
export async function mailedCode(
  api: TestApi,
  email: string = newAddress()
): Promise<string> {
  await api.guest.post('/auth/magic-link', { email });
  return api.mailbox.codeFor(email);
}
