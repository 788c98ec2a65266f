/** Each test login's display name. */
export const TEST_LOGINS = {
  free: 'Free Trainee',
  premium: 'Premium Trainee',
  coach: 'Coach',
  lapsed: 'Lapsed Member',
  'empty-free': 'Empty Free',
  'empty-premium': 'Empty Premium',
} as const;

export type TestLogin = keyof typeof TEST_LOGINS;

export const TEST_LOGIN_IDS = Object.keys(TEST_LOGINS) as TestLogin[];

export function testEmail(login: TestLogin): string {
  return `${login}@lyrid.test`;
}
