import type { TestUser } from '../../../server/test/api';
import { addFlow, api } from './data';
import { openAs } from './phone';
import { tap } from './user';

export const ADDRESSES = 'One or more email addresses';
export const STUDENT = 'student@example.com';
export const MONDAY = {
  name: 'Monday',
  emails: ['pia@example.org', 'bo@example.org'],
};

export const newCoach = () => api.signIn('premium', { name: 'Coach' });

/** Gives the route of the flow's shares. */
export async function openShareSheet(coach: TestUser) {
  const { id } = await addFlow(coach, []);
  await openAs(coach, `/flow/${id}`);
  await tap('Share');
  return `/flows/${id}/shares`;
}
