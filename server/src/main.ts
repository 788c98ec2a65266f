import { buildApp } from './app';
import { runCommand } from './command';
import { readConfig } from './config';
import { requireMigrated } from './database/migrate';
import { releaseServices } from './services';

runCommand(async () => {
  const config = readConfig(process.env);
  await requireMigrated(config.databaseUrl);

  const app = await buildApp({ config, services: releaseServices(config) });
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => void app.close());
  await app.listen({ host: config.host, port: config.port });
});
