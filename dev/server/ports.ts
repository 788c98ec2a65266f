import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

export const LOOPBACK = '127.0.0.1';

/** Gives the port if it is free, and rejects if not. Port 0 stands for any free one. */
export async function freePort(port = 0, host = LOOPBACK): Promise<number> {
  const probe = createServer().listen(port, host);
  await once(probe, 'listening');
  const address = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return address.port;
}

/** The port that a setting names, once it is known to be free. */
export async function portSetting(
  name: string,
  byDefault: number,
  host: string
): Promise<number> {
  const port = Number(process.env[name]?.trim() || byDefault);
  if (!Number.isInteger(port) || port < 0 || port > 65_535)
    throw new Error(`${name} must be a port number.`);

  return freePort(port, host).catch((cause: NodeJS.ErrnoException) => {
    const problem =
      cause.code === 'EADDRINUSE'
        ? 'is taken'
        : `cannot be used (${cause.code})`;
    throw new Error(`Port ${port} ${problem}. Set ${name} to another.`, {
      cause,
    });
  });
}
