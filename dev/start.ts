import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { lanNetwork } from 'lan-network';
import { runCommand } from '../server/src/command';
import { readDatabaseUrl } from '../server/src/config';
import { startDevBackend, type DevBackend } from './server/backend';
import { LOOPBACK, portSetting } from './server/ports';
import { TEST_LOGIN_IDS, TEST_LOGINS } from './testLogins';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/lyrid_dev';

/** All go on to `expo start`, which also knows --localhost. */
const flags = process.argv.slice(2);

runCommand(async () => {
  const databaseUrl = readDatabaseUrl({
    DATABASE_URL: process.env.DATABASE_URL || DEFAULT_DATABASE_URL,
  });
  const network = flags.includes('--localhost')
    ? { host: LOOPBACK, address: LOOPBACK }
    : {
        host: '0.0.0.0',
        address: (await lanNetwork({ noDhcp: true })).address,
      };
  const ports = {
    api: await portSetting('API_PORT', 3000, network.host),
    app: await portSetting('EXPO_PORT', 8081, network.host),
  };
  if (ports.api === ports.app)
    throw new Error('API_PORT and EXPO_PORT must differ.');

  const backend = await startDevBackend({ databaseUrl, network, ports });
  printAddresses(backend);
  try {
    process.exitCode = await runExpo(
      network.address,
      ports.app,
      backend.apiUrl
    );
  } finally {
    await backend.close();
  }
});

function printAddresses(backend: DevBackend): void {
  const row = (name: string, url: string): string =>
    `  ${name.padEnd(17)}${url}`;
  const lines = [
    '',
    'Lyrid is starting. Ctrl-C stops everything.',
    row('Browser preview', backend.previewUrl),
    row('Expo Go', backend.expoGoUrl),
    row('API', backend.apiUrl),
    row('Mailbox', backend.mailboxUrl),
    '',
    'Sign in as',
    ...TEST_LOGIN_IDS.map((login) =>
      row(TEST_LOGINS[login], backend.loginUrl(login))
    ),
    '',
  ];
  console.log(lines.join('\n'));
}

/** Expo owns the terminal until it ends. Gives its exit code. */
async function runExpo(
  address: string,
  port: number,
  apiUrl: string
): Promise<number> {
  const expo = spawn(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'start',
      '--port',
      String(port),
      ...flags,
    ],
    {
      // From any other directory, NativeWind gives phones no styles.
      cwd: __dirname,
      stdio: 'inherit',
      env: {
        // With these, Expo needs no internet and no account.
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        // Headless, it shows no QR code, downloads no debugger and stays off Bonjour.
        EXPO_UNSTABLE_HEADLESS: String(address === LOOPBACK),
        ...process.env,
        REACT_NATIVE_PACKAGER_HOSTNAME: address,
        EXPO_PUBLIC_API_URL: apiUrl,
      },
    }
  );
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const)
    process.on(signal, () => expo.kill(signal));

  const [code] = await once(expo, 'exit');
  return code ?? 0;
}
