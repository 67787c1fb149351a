import { parseAdminCommand } from './adminCommands';
import { readConfig } from './config';
import { openDatabase } from './database';
import { migrateDatabase } from './migrateDatabase';
import { runProgram } from './runProgram';

runProgram(async () => {
  const runCommand = parseAdminCommand(process.argv.slice(2));
  const { databaseUrl } = readConfig(process.env);
  await migrateDatabase(databaseUrl);
  const database = openDatabase(databaseUrl);
  try {
    console.log(await runCommand(database));
  } finally {
    await database.close();
  }
});
