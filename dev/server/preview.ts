import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import express from 'express';
import type { PreviewSettings } from '../previewSettings';
import { LOOPBACK } from './ports';

/** Serves a web export of the dev entry, and gives the function that stops it. */
export async function servePreview(
  directory: string,
  port: number,
  settings: PreviewSettings
): Promise<() => Promise<void>> {
  const exported = await readFile(path.join(directory, 'index.html'), 'utf8');
  const page = exported.replace(
    '</head>',
    `<script>lyridPreview = ${JSON.stringify(settings)}</script></head>`
  );

  const server = express()
    .use(
      express.static(directory, { index: false, immutable: true, maxAge: '1h' })
    )
    .use((_request, response) => response.send(page))
    .listen(port, LOOPBACK);
  await once(server, 'listening');

  return async () => {
    server.close().closeAllConnections();
    await once(server, 'close');
  };
}
