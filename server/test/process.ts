import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { buildSync } from 'esbuild';

type Settings = Record<string, string>;

/** With these, the server takes a free loopback port and logs which. */
export const LOOPBACK_SETTINGS: Settings = {
  MAIL_FROM: 'hello@lyrid.test',
  PUBLIC_URL: 'https://api.lyrid.test',
  HOST: '127.0.0.1',
  PORT: '0',
  LOG_LEVEL: 'info',
};

interface Command {
  child: ChildProcessWithoutNullStreams;
  ended: Promise<{ exitCode: number | null; errors: string }>;
}

export interface ServerProcess {
  url: string;
  /** Kills it, unless given a gentler signal. Gives its exit code. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/** Runs an entry point of the server, bundled as for a release. */
export function runEntry(
  entry: 'main' | 'migrate',
  settings: Settings
): Command {
  const outfile = `server/dist/test-${randomUUID()}.js`;
  buildSync({
    entryPoints: [`server/src/${entry}.ts`],
    bundle: true,
    platform: 'node',
    format: 'esm',
    packages: 'external',
    outfile,
  });
  const child = spawn(process.execPath, [outfile], {
    env: { ...process.env, ...settings },
  });
  child.once('exit', () => rmSync(outfile));

  const ended = Promise.all([text(child.stderr), once(child, 'exit')]).then(
    ([errors]) => ({ exitCode: child.exitCode, errors })
  );
  return { child, ended };
}

/** The release server as a process of its own, on a free loopback port. */
export async function startServerProcess(
  settings: Settings
): Promise<ServerProcess> {
  const { child, ended } = runEntry('main', {
    DATABASE_POOL_SIZE: '5',
    ...LOOPBACK_SETTINGS,
    ...settings,
  });
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = /listening at (http:[^"]+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
    ended.then(({ errors }) => reject(new Error(errors)), reject);
  });

  return {
    url,
    stop: async (signal = 'SIGKILL') => {
      child.kill(signal);
      return (await ended).exitCode;
    },
  };
}
