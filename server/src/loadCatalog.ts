import { describeLoad } from './catalog/describeLoad';
import { loadCatalog } from './catalog/loadCatalog';
import { runCommand } from './command';
import { readDatabaseUrl } from './config';
import { requireMigrated } from './database/migrate';
import { openPool } from './database/pool';

runCommand(async () => {
  const databaseUrl = readDatabaseUrl(process.env);
  await requireMigrated(databaseUrl);

  const pool = openPool(databaseUrl);
  console.log(describeLoad(await loadCatalog(pool, 'catalog')));
  await pool.end();
});
