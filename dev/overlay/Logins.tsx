import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { createTransport } from '@/api/transport';
import { TEST_LOGIN_IDS, TEST_LOGINS, type TestLogin } from '../testLogins';
import { Key, Row } from './parts';
import { overlayState } from './state';

/** Each key gets a real sign-in code and opens the app as the mailed link would. */
export function Logins({ apiUrl }: { apiUrl: string }): ReactElement {
  const [failed, setFailed] = useState(false);

  async function signIn(login: TestLogin): Promise<void> {
    setFailed(false);
    const { code } = await createTransport({ apiUrl }).send<{ code: string }>({
      method: 'POST',
      url: `/dev/login/${login}`,
      data: {},
    });
    overlayState.setState({ open: false });
    router.push({ pathname: '/sign-in', params: { code } });
  }

  return (
    <Row
      title={
        failed
          ? `No code from ${apiUrl}. Is npm run dev running?`
          : 'Test logins'
      }
    >
      {TEST_LOGIN_IDS.map((login) => (
        <Key
          key={login}
          label={TEST_LOGINS[login]}
          name={`Test login: ${TEST_LOGINS[login]}`}
          onPress={() => signIn(login).catch(() => setFailed(true))}
        />
      ))}
    </Row>
  );
}
