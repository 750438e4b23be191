import { connectDatabase } from '../platform/database/connection';
import { migrateDatabase } from '../platform/database/migrate';
import { OperatorError, runCommand } from '../platform/operatorError';
import { loadEnvironment, parseDataSettings } from '../platform/settings';
import type { AdminCommand, DatabaseContext } from './command';
import { importCommand } from './importCommand';
import { staffCommand } from './staffCommand';
import { tillKeyCommand } from './tillKeyCommand';
import { verifyDrawCommand } from './verifyDrawCommand';

const commands: AdminCommand[] = [importCommand, staffCommand, tillKeyCommand, verifyDrawCommand];

async function withDatabase(run: (context: DatabaseContext) => Promise<void>): Promise<void> {
  const settings = parseDataSettings(loadEnvironment());
  const db = await connectDatabase(settings.databaseUrl);
  try {
    await migrateDatabase(db);
    await run({ db, settings });
  } finally {
    await db.destroy();
  }
}

await runCommand(async () => {
  const [commandName, ...args] = process.argv.slice(2);
  const command = commands.find(candidate => candidate.name === commandName);
  if (!command) {
    const usageLines = commands.map(({ name, usage }) => `  npm run -s admin -- ${name} ${usage}`);
    throw new OperatorError(['Usage:', ...usageLines].join('\n'));
  }
  await command.run(args, withDatabase);
});
