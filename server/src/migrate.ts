import { runCommand } from './command';
import { readDatabaseUrl } from './config';
import { migrate } from './database/migrate';

runCommand(async () => {
  const applied = await migrate(readDatabaseUrl(process.env));
  for (const name of applied) console.log(`Applied ${name}`);
  console.log('The database is up to date');
});
