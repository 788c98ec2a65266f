import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

const POSTGRES_PORT = 5432;

export interface Proxy {
  /** The target's URL, by way of the proxy. */
  url: string;
  /** Drops every connection, and each new one until `mend`. */
  cut: () => void;
  /** Goes silent on every connection, and on each new one until `mend`. */
  stall: () => void;
  mend: () => void;
  /** How many connections have been opened so far. */
  opened: () => number;
  close: () => Promise<void>;
}

/** Stands on loopback between a server and its database or mailbox. */
export async function startProxy(targetUrl: string): Promise<Proxy> {
  const { hostname, port } = new URL(targetUrl);
  const clients = new Set<Socket>();

  const drop = (client: Socket): void => void client.destroy();
  const ignore = (client: Socket): void =>
    void client
      .unpipe()
      .resume()
      .once('end', () => drop(client));
  const forward = (client: Socket): void => {
    const target = connect({
      host: hostname,
      port: Number(port) || POSTGRES_PORT,
      noDelay: true,
    });
    pipeline(client, target, client, () => target.destroy());
  };

  let accept = forward;
  let opened = 0;
  const server = createServer({ noDelay: true }, (client) => {
    opened++;
    clients.add(client);
    client.on('error', () => drop(client));
    client.on('close', () => clients.delete(client));
    accept(client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const cut = (): void => {
    accept = drop;
    clients.forEach(drop);
  };
  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url: url.href,
    cut,
    stall: () => {
      accept = ignore;
      clients.forEach(ignore);
    },
    mend: () => (accept = forward),
    opened: () => opened,
    close: async () => {
      cut();
      await once(server.close(), 'close');
    },
  };
}
